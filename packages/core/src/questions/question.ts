import { type Infer, idShape } from '../shape.ts';
import { textShape } from '../text.ts';
import {
  choicePayloadShape,
  fillinPayloadShape,
  hotspotPayloadShape,
  orderPayloadShape,
  placementPayloadShape,
} from './payloads.ts';

export const payloadShapes = {
  single: choicePayloadShape,
  multi: choicePayloadShape,
  match: placementPayloadShape,
  categorize: placementPayloadShape,
  order: orderPayloadShape,
  fillin: fillinPayloadShape,
  hotspot: hotspotPayloadShape,
} as const;
export type QuestionKind = keyof typeof payloadShapes;

export const questionBaseShape = {
  id: idShape,
  trackId: idShape,
  domainId: idShape,
  objectiveId: 'string',
  difficulty: '1 | 2 | 3',
  stem: textShape,
  'exhibit?': 'string',
  explanation: textShape,
  hook: textShape,
  isPreview: 'boolean',
  reserved: 'boolean',
  /** A `data:image/svg+xml,` URL with the percent-encoded picture, so that it travels in the pack. */
  imageUrl: 'string | null',
  'imageAlt?': textShape,
} as const;

export type QuestionOf<Kind extends QuestionKind> = Infer<typeof questionBaseShape> & {
  kind: Kind;
  payload: Infer<(typeof payloadShapes)[Kind]>;
};
export type Question = { [Kind in QuestionKind]: QuestionOf<Kind> }[QuestionKind];
