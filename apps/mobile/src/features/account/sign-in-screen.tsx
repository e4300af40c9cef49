import { useState } from 'react';
import { useLanguage, useTranslation } from '@/i18n';
import { requestCode, signIn, useDevice } from '@/store';
import { Button, Field, Screen, Text, goBack } from '@/ui';
import { useAction } from '../shell/use-action';

export function SignInScreen() {
  const { t } = useTranslation('account');
  const language = useLanguage();
  const [email, setEmail] = useState(useDevice().account?.email ?? '');
  const [code, setCode] = useState<string>();
  const action = useAction();
  const goOn = () =>
    action.run(() =>
      code === undefined
        ? requestCode(email, language).then(() => setCode(''))
        : signIn(email, code).then(() => goBack('/')),
    );
  const field = { autoFocus: true, error: action.message, onSubmitEditing: goOn };
  return (
    <Screen
      title={t('signIn')}
      back="/"
      footer={
        <Button
          testID="account-go-on"
          label={t(code === undefined ? 'sendCode' : 'signIn')}
          busy={action.isBusy}
          onPress={goOn}
        />
      }
    >
      <Text color="muted">{t('signInHelp')}</Text>
      {code === undefined ? (
        <Field
          key="email"
          {...field}
          label={t('email')}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          value={email}
          onChangeText={setEmail}
        />
      ) : (
        <>
          <Field
            key="code"
            {...field}
            literal
            label={t('code')}
            hint={t('codeSent', { email })}
            inputMode="numeric"
            autoComplete="one-time-code"
            value={code}
            onChangeText={setCode}
          />
          <Button kind="plain" label={t('startOver')} onPress={() => action.run(async () => setCode(undefined))} />
        </>
      )}
    </Screen>
  );
}
