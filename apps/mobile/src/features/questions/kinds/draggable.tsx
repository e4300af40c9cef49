import type { ReactNode } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

interface Props {
  onLift: () => void;
  /** In window coordinates: a pan's translation leaves out its first points. */
  onDrop: (x: number, y: number) => void;
  children: ReactNode;
}

const AT_REST = { x: 0, y: 0, isLifted: false };

export function Draggable({ onLift, onDrop, children }: Props) {
  const offset = useSharedValue(AT_REST);
  const pan = Gesture.Pan()
    .runOnJS(true)
    .onStart(onLift)
    .onUpdate((event) => offset.set({ x: event.translationX, y: event.translationY, isLifted: true }))
    .onEnd((event) => onDrop(event.absoluteX, event.absoluteY))
    .onFinalize(() => offset.set(AT_REST));
  const moved = useAnimatedStyle(() => {
    const { x, y, isLifted } = offset.get();
    return { zIndex: isLifted ? 1 : 0, transform: [{ translateX: x }, { translateY: y }] };
  });
  return (
    <GestureDetector gesture={pan}>
      <Animated.View style={[{ maxWidth: '100%' }, moved]}>{children}</Animated.View>
    </GestureDetector>
  );
}
