import { getLocales } from 'expo-localization';
import { useLayoutEffect } from 'react';
import { View } from 'react-native';
import { i18n, useLanguage, useTranslation } from '@/i18n';
import { finishOnboarding } from '@/store';
import { Button, Column, Row, Screen, Text, useColors } from '@/ui';
import { useAction } from '../shell/use-action';
import { Disclaimer } from './disclaimer';
import { LanguagePicker } from './language-picker';

export function WelcomeScreen({ onWantsSignIn }: { onWantsSignIn: () => void }) {
  const { t } = useTranslation(['settings', 'common']);
  const colors = useColors();
  const language = useLanguage();
  const action = useAction();
  useLayoutEffect(() => {
    if (getLocales()[0].languageCode === 'fr') void i18n.changeLanguage('fr');
  }, []);
  const accept = () => finishOnboarding(language);
  const footer = (
    <>
      <Button label={t('welcome.accept')} onPress={() => action.run(accept)} />
      <Button
        kind="plain"
        label={t('welcome.acceptAndSignIn')}
        onPress={() => action.run(() => accept().then(onWantsSignIn))}
      />
    </>
  );
  const hero = (
    <>
      <Text variant="title" color="onBand">
        {t('welcome.title')}
      </Text>
      <Column>
        <View
          style={{ position: 'absolute', left: 7, top: 16, bottom: 16, width: 6, backgroundColor: colors.bandAccent }}
        />
        {(['learn', 'remember', 'sit'] as const).map((stop) => (
          <Row key={stop} gap="md">
            <View
              style={{
                width: 20,
                height: 20,
                borderRadius: 10,
                borderWidth: 4,
                borderColor: colors.onBand,
                backgroundColor: stop === 'remember' ? colors.hook : colors.band,
              }}
            />
            <Text color="onBand">{t(`welcome.${stop}`)}</Text>
          </Row>
        ))}
      </Column>
    </>
  );
  return (
    <Screen title={t('common:appName')} hero={hero} footer={footer}>
      {action.failure}
      <LanguagePicker onChange={(chosen) => void i18n.changeLanguage(chosen)} />
      <Disclaimer />
    </Screen>
  );
}
