import type { Ref } from 'react';
import { TextInput, type TextInputInstance, type TextInputProps } from 'react-native';
import { Column } from './layout';
import { Text } from './text';
import { MONO_FONT, RADIUS, space, useColors } from './theme';

export interface FieldProps extends TextInputProps {
  label: string;
  hint?: string;
  error?: string;
  /** For codes and addresses: monospaced, with no help from the keyboard. */
  literal?: boolean;
  ref?: Ref<TextInputInstance>;
}

export function Field({ label, hint, error, literal, style, ...rest }: FieldProps) {
  const colors = useColors();
  return (
    <Column gap="xs">
      <Text variant="strong">{label}</Text>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        placeholderTextColor={colors.muted}
        {...(literal && { autoCapitalize: 'none', autoCorrect: false, spellCheck: false })}
        {...rest}
        style={[
          {
            minHeight: rest.multiline ? 104 : 52,
            padding: space.md,
            fontSize: 17,
            color: colors.ink,
            borderWidth: 1.5,
            borderRadius: RADIUS,
            borderColor: error ? colors.wrong : colors.outline,
          },
          rest.multiline && { textAlignVertical: 'top' },
          literal && { fontFamily: MONO_FONT },
          style,
        ]}
      />
      {error ? (
        <Text variant="small" color="wrong" role="alert">
          {error}
        </Text>
      ) : (
        hint && (
          <Text variant="small" color="muted">
            {hint}
          </Text>
        )
      )}
    </Column>
  );
}
