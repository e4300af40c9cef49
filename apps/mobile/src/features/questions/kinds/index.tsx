import type { QuestionKind } from '@certprep/core';
import type { ReactNode } from 'react';
import { Choice } from './choice';
import { Fillin } from './fillin';
import { Hotspot } from './hotspot';
import type { KindProps } from './kind-props';
import { Order } from './order';
import { Placement } from './placement';

const forms: { [Kind in QuestionKind]: (props: KindProps<Kind>) => ReactNode } = {
  single: Choice,
  multi: Choice,
  match: Placement,
  categorize: Placement,
  order: Order,
  fillin: Fillin,
  hotspot: Hotspot,
};

export function AnswerForm<Kind extends QuestionKind>(props: KindProps<Kind>) {
  const Form: (props: KindProps<Kind>) => ReactNode = forms[props.question.kind as Kind];
  return <Form {...props} />;
}
