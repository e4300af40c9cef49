import type { ItemStatus, Language, Text as Bilingual } from '@certprep/core';
import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from '@/i18n';
import { Column, Icon, PackText, RADIUS, Row, Text, space, tones, useColors } from '@/ui';

export const statusLooks = {
  right: { tone: 'right', icon: Check },
  key: { tone: 'right', icon: Check },
  wrong: { tone: 'wrong', icon: X },
  missed: { tone: 'caution', icon: Minus },
  avoided: { tone: 'neutral', icon: Minus },
} as const;

interface Props {
  status: ItemStatus | 'key';
  text: Bilingual;
  why: Bilingual;
  language: Language;
  given?: string;
  expected?: string;
}

/** One option, item, step, blank or region after the answer: how it went, and why. */
export function ItemFeedback({ status, text, why, language, given, expected }: Props) {
  const { t } = useTranslation('questions');
  const colors = useColors();
  const { tone, icon } = statusLooks[status];
  const { ink, fill } = tones[tone];
  return (
    <Column
      gap="xs"
      testID={`item-${status}`}
      style={{ padding: space.md, borderRadius: RADIUS, backgroundColor: colors[fill] }}
    >
      <Row gap="xs">
        <Icon glyph={icon} color={ink} size={16} />
        <Text variant="badge" color={ink}>
          {t(`status.${status}`)}
        </Text>
      </Row>
      <PackText variant="strong" text={text} language={language} />
      {given && <Text>{t('given', { value: given })}</Text>}
      {expected && status !== 'right' && <Text>{t('expected', { value: expected })}</Text>}
      {why.en !== '' && <PackText variant="small" color="muted" text={why} language={language} />}
    </Column>
  );
}
