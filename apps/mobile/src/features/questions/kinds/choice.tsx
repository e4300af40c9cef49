import { displayOrder, localize } from '@certprep/core';
import { View } from 'react-native';
import { Column, PackText, Row, Tappable, Text, useColors, useKeys } from '@/ui';
import { ItemFeedback } from '../item-feedback';
import { type KindProps, toggled } from './kind-props';
import { pickBox } from './pick-box';

export function Choice({ question, answer, language, runId, onChange, results }: KindProps<'single' | 'multi'>) {
  const colors = useColors();
  const isSingle = question.kind === 'single';
  const options = displayOrder(question.payload.options, runId, question.id);
  const pick = (id: string) => onChange(isSingle ? [id] : toggled(answer, id));
  useKeys(results ? {} : Object.fromEntries(options.map(({ id }, index) => [index + 1, () => pick(id)])));

  if (results) {
    return options.map(({ id, text, why }) => {
      const status = results.find((result) => result.id === id)?.status ?? 'avoided';
      return (
        <ItemFeedback
          key={id}
          status={status === 'missed' ? 'key' : status}
          text={text}
          why={why}
          language={language}
        />
      );
    });
  }
  return (
    <Column gap="sm" role={isSingle ? 'radiogroup' : 'group'}>
      {options.map(({ id, text }, index) => {
        const isPicked = answer.includes(id);
        return (
          <Tappable
            key={id}
            testID={`option-${id}`}
            role={isSingle ? 'radio' : 'checkbox'}
            aria-checked={isPicked}
            label={localize(text, language).value}
            onPress={() => pick(id)}
            style={[pickBox(colors, isPicked), { minHeight: 56 }]}
          >
            <Row gap="md">
              <View
                style={{
                  minWidth: 28,
                  minHeight: 28,
                  alignItems: 'center',
                  justifyContent: 'center',
                  borderWidth: 2,
                  borderRadius: isSingle ? 28 : 4,
                  borderColor: isPicked ? colors.accent : colors.outline,
                  backgroundColor: isPicked ? colors.accent : undefined,
                }}
              >
                <Text variant="badge" color={isPicked ? 'onAccent' : 'muted'}>
                  {index + 1}
                </Text>
              </View>
              <PackText text={text} language={language} />
            </Row>
          </Tappable>
        );
      })}
    </Column>
  );
}
