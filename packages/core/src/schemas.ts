import { type Type, type } from 'arktype';
import { type Catalog, type Pack, PACK_FORMAT_VERSION, catalogEntryShape, glossaryEntryShape } from './pack/pack.ts';
import { simTaskShape } from './pack/sim-task.ts';
import { trackShape } from './pack/track.ts';
import { type Question, payloadShapes, questionBaseShape } from './questions/question.ts';
import { listOf } from './shape.ts';
import { attemptShape, cardShape, markShape, mockSessionShape, reportShape, settingsShape } from './sync/records.ts';

export const questionSchema = Object.entries(payloadShapes)
  .map(([kind, payload]) => type.raw({ ...questionBaseShape, kind: ['===', kind], payload }))
  .reduce((union, branch) => union.or(branch)) as Type<Question>;

export const packSchema: Type<Pack> = type({
  formatVersion: `1 <= number.integer <= ${PACK_FORMAT_VERSION}`,
  track: trackShape,
  questions: questionSchema.array(),
  simTasks: listOf(simTaskShape),
  glossary: listOf(glossaryEntryShape),
});

export const catalogSchema: Type<Catalog> = type({
  tracks: listOf({ ...catalogEntryShape, previews: questionSchema.array() }),
  'codesUrl?': 'string',
});

export const entitySchemas = {
  attempt: type(attemptShape),
  card: type(cardShape),
  mockSession: type(mockSessionShape),
  settings: type(settingsShape),
  mark: type(markShape),
  report: type(reportShape),
};
