import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { type ColorName, type TextVariant, typeScale, useColors } from './theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  centered?: boolean;
}

export function Text({ variant = 'body', color = 'ink', centered, style, ...rest }: TextProps) {
  const colors = useColors();
  return (
    <NativeText
      {...rest}
      style={[typeScale[variant], { color: colors[color], flexShrink: 1 }, centered && { textAlign: 'center' }, style]}
    />
  );
}

export function Heading({ level = 2, ...rest }: TextProps & { level?: 1 | 2 | 3 }) {
  return <Text variant="heading" role="heading" aria-level={level} {...rest} />;
}
