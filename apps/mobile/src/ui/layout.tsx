import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Heading } from './text';
import { space, useIsWide } from './theme';

interface SpacedProps extends ViewProps {
  gap?: keyof typeof space;
  /** Takes the room that is left. */
  grow?: boolean;
}

export function Column({ gap = 'md', grow, style, ...rest }: SpacedProps) {
  return <View {...rest} style={[{ gap: space[gap] }, grow && { flex: 1 }, style]} />;
}

export function Row({ gap = 'sm', wrap, style, ...rest }: SpacedProps & { wrap?: boolean }) {
  return (
    <Column
      gap={gap}
      {...rest}
      style={[{ flexDirection: 'row', alignItems: 'center' }, wrap && { flexWrap: 'wrap' }, style]}
    />
  );
}

export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Column gap="sm">
      <Heading>{title}</Heading>
      {children}
    </Column>
  );
}

/** Two parts, stacked on a phone and side by side on a laptop. Use inside a `wide` Screen. */
export function Split({ first, second }: { first: ReactNode; second: ReactNode }) {
  const isWide = useIsWide();
  return (
    <View style={isWide ? { flexDirection: 'row', gap: space.xxl * 1.5 } : { gap: space.xl }}>
      <Column gap="xl" grow={isWide}>
        {first}
      </Column>
      <Column gap="xl" grow={isWide}>
        {second}
      </Column>
    </View>
  );
}
