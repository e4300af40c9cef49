import { type Answer, type Language, type Question, readAnswer, scoreAnswer } from '@certprep/core';
import { ScrollView } from 'react-native';
import { useTranslation } from '@/i18n';
import { Column, PackText, RADIUS, Text, space, useColors } from '@/ui';
import { AnswerForm } from './kinds';
import { Picture } from './picture';
import { Verdict } from './verdict';

export interface QuestionViewProps {
  question: Question;
  /** As stored. */
  answer: unknown;
  language: Language;
  runId: string;
  isRevealed: boolean;
  onChange?: (answer: Answer) => void;
}

export function QuestionView({
  question,
  answer,
  language,
  runId,
  isRevealed,
  onChange = () => {},
}: QuestionViewProps) {
  const { t } = useTranslation('questions');
  const colors = useColors();
  const scored = isRevealed ? scoreAnswer(question, answer) : undefined;
  return (
    <Column gap="lg" testID={`question-${question.id}`}>
      {scored && <Verdict question={question} scored={scored} language={language} />}
      <PackText variant={scored ? 'body' : 'lead'} text={question.stem} language={language} />
      {question.exhibit && (
        <ScrollView
          horizontal
          tabIndex={0}
          role="group"
          aria-label={t('exhibit')}
          style={{ borderRadius: RADIUS, backgroundColor: colors.console }}
        >
          <Text variant="mono" color="onConsole" style={{ padding: space.md, flexShrink: 0 }}>
            {question.exhibit.trimEnd()}
          </Text>
        </ScrollView>
      )}
      {question.kind !== 'hotspot' && <Picture question={question} language={language} />}
      <Column gap="sm">
        <AnswerForm
          question={question}
          answer={readAnswer(question, answer)}
          results={scored?.items}
          {...{ language, runId, onChange }}
        />
      </Column>
    </Column>
  );
}
