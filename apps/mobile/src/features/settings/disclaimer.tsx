import { useTranslation } from '@/i18n';
import { Section, Text } from '@/ui';

export function Disclaimer() {
  const { t } = useTranslation('settings');
  return (
    <Section title={t('about')}>
      <Text variant="small" color="muted">
        {t('disclaimer')}
      </Text>
    </Section>
  );
}
