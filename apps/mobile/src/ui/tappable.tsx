import type { ReactNode, Ref } from 'react';
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewInstance,
  type ViewStyle,
} from 'react-native';
import { TOUCH_TARGET } from './theme';

export interface TappableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  /** What a screen reader says. */
  label: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
  ref?: Ref<ViewInstance>;
}

// React Native Web presses on Space only for buttons, yet users expect it of radios, checkboxes and switches too.
const pressOnSpace = (onPress: () => void): PressableProps => ({
  onKeyDown(event) {
    if (event.nativeEvent.key !== ' ') return;
    event.preventDefault();
    onPress();
  },
});

/** The base of everything that can be tapped: labelled, thumb-sized, and visibly pressed. */
export function Tappable({ label, role = 'button', style, ...rest }: TappableProps) {
  const needsSpaceKey = Platform.OS === 'web' && role !== 'button' && !rest.disabled;
  return (
    <Pressable
      role={role}
      aria-label={label}
      {...(needsSpaceKey && pressOnSpace(rest.onPress))}
      {...rest}
      style={({ pressed }) => [
        { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center' },
        style,
        pressed && { opacity: 0.65 },
      ]}
    />
  );
}
