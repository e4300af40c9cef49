import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from '@/i18n';
import { countUnsyncedAnswers, signOut, useDevice } from '@/store';
import { Button, ListRow, Notice, Screen, Sheet, Text } from '@/ui';
import { useAction } from '../shell/use-action';

export function AccountScreen() {
  const { t } = useTranslation('account');
  const { account } = useDevice();
  const [unsynced, setUnsynced] = useState<number>();
  const action = useAction();
  const close = () => setUnsynced(undefined);
  const leave = () =>
    action.run(() =>
      signOut()
        .finally(close)
        .then(() => router.dismissTo('/')),
    );
  return (
    <Screen
      title={t('title')}
      back="/settings"
      footer={(!account || account.hasLapsed) && <Button label={t('signIn')} onPress={() => router.push('/sign-in')} />}
    >
      {action.failure}
      {account?.hasLapsed && <Notice tone="caution" message={t('lapsed')} />}
      {account ? <ListRow title={t('email')} detail={account.email} /> : <Text color="muted">{t('signInHelp')}</Text>}
      {account && (
        <Button
          kind="danger"
          label={t('signOut')}
          onPress={() => action.run(() => countUnsyncedAnswers().then(setUnsynced))}
        />
      )}
      {unsynced !== undefined && (
        <Sheet
          title={t('signOut')}
          onClose={close}
          footer={<Button kind="danger" label={t('signOut')} onPress={leave} />}
        >
          <Text>{t('signOutHelp')}</Text>
          {unsynced > 0 && <Notice tone="caution" message={t('unsynced', { count: unsynced })} />}
        </Sheet>
      )}
    </Screen>
  );
}
