import { router } from 'expo-router';
import Signpost from 'lucide-react-native/icons/signpost';
import { useTranslation } from '@/i18n';
import { Button, EmptyState, Screen } from '@/ui';

export function NotFoundScreen() {
  const { t } = useTranslation(['catalog', 'common']);
  return (
    <Screen
      title={t('common:appName')}
      footer={<Button label={t('toCatalog')} onPress={() => router.dismissTo('/')} />}
    >
      <EmptyState icon={Signpost} title={t('notFound')} />
    </Screen>
  );
}
