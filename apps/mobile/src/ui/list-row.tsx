import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { type Glyph, Icon } from './icon';
import { Tappable } from './tappable';
import { Text } from './text';
import { type ColorName, space, useColors } from './theme';

interface ListRowProps {
  title: string;
  detail?: string;
  icon?: Glyph;
  iconColor?: ColorName;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Below the detail, such as a bar. */
  children?: ReactNode;
  onPress?: () => void;
  /** Makes the row a checkbox, radio or switch: `trailing` or `leading` then draws its state. */
  control?: { role: 'checkbox' | 'radio' | 'switch'; checked: boolean };
  /** Defaults to the title and the detail. */
  label?: string;
  testID?: string;
}

/** Rows sit in a plain View with no gap: each draws its own hairline. */
export function ListRow({
  title,
  detail,
  icon,
  iconColor = 'accent',
  leading,
  trailing,
  children,
  onPress,
  control,
  label,
  testID,
}: ListRowProps) {
  const colors = useColors();
  const style: ViewStyle = {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 56,
    paddingVertical: space.md,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  };
  const content = (
    <>
      {icon ? <Icon glyph={icon} color={iconColor} size={24} /> : leading}
      <View style={{ flex: 1, gap: 2 }}>
        <Text variant="strong">{title}</Text>
        {detail && (
          <Text variant="small" color="muted">
            {detail}
          </Text>
        )}
        {children}
      </View>
      {trailing}
      {onPress && !control && <Icon glyph={ChevronRight} color="outline" size={20} />}
    </>
  );
  if (!onPress)
    return (
      <View style={style} testID={testID}>
        {content}
      </View>
    );
  return (
    <Tappable
      label={label ?? (detail ? `${title}, ${detail}` : title)}
      role={control?.role}
      aria-checked={control?.checked}
      onPress={onPress}
      style={style}
      testID={testID}
    >
      {content}
    </Tappable>
  );
}
