import type { Language } from '@certprep/core';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useTranslation } from '@/i18n';
import { Badge, Screen, type ScreenProps, Tappable } from '@/ui';
import { StepListScroller } from './kinds/step-list';
import { QuestionView, type QuestionViewProps } from './question-view';

interface Props extends Omit<ScreenProps, 'children'> {
  view: QuestionViewProps;
  onLanguage: (language: Language) => void;
  /** Below the question. */
  children?: ReactNode;
}

/** One question on a screen, in study, in a mock or in a review. */
export function QuestionScreen({ view, onLanguage, actions, children, ...screen }: Props) {
  const { t } = useTranslation('questions');
  const other = view.language === 'en' ? 'fr' : 'en';
  const toggle = (
    <Tappable
      label={t('switchLanguage', { lng: view.language })}
      onPress={() => onLanguage(other)}
      style={{ alignItems: 'center' }}
    >
      <Badge tone="onBand" text={other.toUpperCase()} />
    </Tappable>
  );
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <Screen
        {...screen}
        scroller={view.question.kind === 'order' ? StepListScroller : undefined}
        contentKey={`${view.question.id}/${view.isRevealed}`}
        actions={
          <>
            {actions}
            {toggle}
          </>
        }
      >
        <QuestionView {...view} />
        {children}
      </Screen>
    </GestureHandlerRootView>
  );
}
