import { View } from 'react-native';
import { Tappable } from './tappable';
import { Text } from './text';
import { RADIUS, space, useColors } from './theme';

interface Props<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Segmented<Value extends string | number>({ label, options, value, onChange }: Props<Value>) {
  const colors = useColors();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={{
        flexDirection: 'row',
        flexWrap: 'wrap',
        padding: 3,
        borderRadius: RADIUS + 3,
        backgroundColor: colors.raised,
      }}
    >
      {options.map((option) => {
        const checked = option.value === value;
        return (
          <Tappable
            key={option.value}
            role="radio"
            aria-checked={checked}
            label={option.label}
            onPress={() => onChange(option.value)}
            style={{
              flexGrow: 1,
              paddingHorizontal: space.md,
              borderRadius: RADIUS,
              backgroundColor: checked ? colors.accent : undefined,
            }}
          >
            <Text variant="strong" color={checked ? 'onAccent' : 'ink'} centered>
              {option.label}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}
