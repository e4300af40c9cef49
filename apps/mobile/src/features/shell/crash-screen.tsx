import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from '@/i18n';
import { Button, EmptyState, Screen } from '@/ui';

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  return (
    <Screen title={t('appName')} footer={<Button label={t('retry')} onPress={() => void retry()} />}>
      <EmptyState icon={TriangleAlert} title={t('crashed')} message={t('crashedHelp')} />
    </Screen>
  );
}
