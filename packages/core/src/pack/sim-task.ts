import { type Infer, idShape } from '../shape.ts';
import { textShape } from '../text.ts';

export const simTaskShape = {
  id: idShape,
  trackId: idShape,
  domainId: idShape,
  type: "'router' | 'terminal' | 'cabling'",
  goal: textShape,
  /** The starting state and scripted replies, which `@certprep/labs` validates. */
  script: 'object',
  checks: 'string[]',
} as const;
export type SimTask = Infer<typeof simTaskShape>;
