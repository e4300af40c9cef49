import { Line as Rule, vec } from '@shopify/react-native-skia';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Bar, CartesianChart, Line, Scatter } from 'victory-native';

export interface ChartProps {
  form: 'bars' | 'line';
  /** From 0 to 100. Each takes an equal share of the width. */
  values: number[];
  target: number;
  color: string;
  targetColor: string;
}

export default function ChartCanvas({ form, values, target, color, targetColor }: ChartProps) {
  const data = values.map((value, place) => ({ place, value }));
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <CartesianChart
        data={data}
        xKey="place"
        yKeys={['value']}
        domain={{ x: [-0.5, values.length - 0.5], y: [0, 105] }}
      >
        {({ points, chartBounds, yScale }) => (
          <>
            <Rule
              p1={vec(chartBounds.left, yScale(target))}
              p2={vec(chartBounds.right, yScale(target))}
              color={targetColor}
              strokeWidth={2}
            />
            {form === 'bars' && <Bar points={points.value} chartBounds={chartBounds} color={color} barWidth={28} />}
            {form === 'line' && <Line points={points.value} color={color} strokeWidth={5} />}
            {form === 'line' && <Scatter points={points.value} color={color} radius={7} />}
          </>
        )}
      </CartesianChart>
    </GestureHandlerRootView>
  );
}
