import { type ReactNode, Suspense, lazy } from 'react';
import { View } from 'react-native';
import { Row, Text, useColors } from '@/ui';
import type { ChartProps } from './chart-canvas';
import { loadChart } from './load-chart';

// Every chart has its numbers beside it as text, so one that cannot load is left out.
const Canvas = lazy<(props: ChartProps) => ReactNode>(() => loadChart().catch(() => ({ default: () => null })));

export function Chart({ labels, ...chart }: Pick<ChartProps, 'form' | 'values' | 'target'> & { labels: string[] }) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <View style={{ height: 140 }}>
        <Suspense>
          <Canvas {...chart} color={colors.accent} targetColor={colors.right} />
        </Suspense>
      </View>
      <Row style={{ gap: 0 }}>
        {labels.map((label, place) => (
          <Text key={place} variant="badge" color="muted" centered style={{ flex: 1 }}>
            {label}
          </Text>
        ))}
      </Row>
    </View>
  );
}
