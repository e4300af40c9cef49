import { View } from 'react-native';
import { type Glyph, Icon, RADIUS, Row, Tappable, Text, type Tone, tones, useColors } from '@/ui';

export interface GridCell {
  label: string;
  tone: Tone;
  icon?: Glyph;
}

/** A numbered cell for each item of a run: the mock's navigator, and the way into a review. */
export function ItemGrid({
  cells,
  current,
  onPick,
}: {
  cells: GridCell[];
  current?: number;
  onPick: (index: number) => void;
}) {
  const colors = useColors();
  return (
    <Row wrap>
      {cells.map(({ label, tone, icon }, index) => (
        <Tappable
          key={index}
          testID={`cell-${index + 1}`}
          label={`${index + 1}, ${label}`}
          onPress={() => onPick(index)}
          style={{
            minWidth: 48,
            minHeight: 48,
            alignItems: 'center',
            borderRadius: RADIUS,
            borderWidth: 2,
            borderColor: colors[index === current ? 'ink' : tones[tone].fill],
            backgroundColor: colors[tones[tone].fill],
          }}
        >
          <Text variant="badge" color={tones[tone].ink}>
            {index + 1}
          </Text>
          <View style={{ height: 14 }}>{icon && <Icon glyph={icon} color={tones[tone].ink} size={14} />}</View>
        </Tappable>
      ))}
    </Row>
  );
}
