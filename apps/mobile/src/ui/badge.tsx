import { type Glyph, Icon } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { space, useColors } from './theme';
import { tones } from './tones';

const badgeTones = {
  ...tones,
  route: { ink: 'onAccent', fill: 'accent' },
  onBand: { ink: 'onBand', fill: 'bandRaised' },
  memory: { ink: 'onHook', fill: 'hook' },
} as const;

export function Badge({
  text,
  icon,
  tone = 'neutral',
}: {
  text: string;
  icon?: Glyph;
  tone?: keyof typeof badgeTones;
}) {
  const colors = useColors();
  const { ink, fill } = badgeTones[tone];
  return (
    <Row
      gap="xs"
      style={{
        maxWidth: '100%',
        paddingHorizontal: space.sm,
        paddingVertical: 3,
        borderRadius: 4,
        backgroundColor: colors[fill],
      }}
    >
      {icon && <Icon glyph={icon} color={ink} size={14} />}
      <Text variant="badge" color={ink}>
        {text}
      </Text>
    </Row>
  );
}
