import { readFileSync } from 'node:fs';
import { type } from 'arktype';
import { LineCounter, isNode, parseDocument } from 'yaml';
import type { Fault, Place } from '../fault.ts';

type Path = readonly PropertyKey[];

/** Opens a YAML file whose parts can be validated, with every fault put in `faults` at its line. */
export function openYaml(file: string, faults: Fault[]) {
  const lineCounter = new LineCounter();
  const document = parseDocument(readFileSync(file, 'utf8'), { lineCounter, prettyErrors: false });
  for (const { pos, message } of document.errors)
    faults.push({ file, line: lineCounter.linePos(pos[0]).line, message });
  if (document.errors.length > 0) return undefined;

  /** A missing field is reported at its parent. */
  function placeOf(path: Path): Place {
    const node = document.getIn(path, true);
    if (isNode(node) && node.range) return { file, line: lineCounter.linePos(node.range[0]).line };
    return path.length > 0 ? placeOf(path.slice(0, -1)) : { file, line: 1 };
  }

  function validate<Value>(
    schema: (data: unknown) => Value | type.errors,
    data: unknown,
    path: Path = [],
  ): Value | undefined {
    const result = schema(data);
    if (!(result instanceof type.errors)) return result;
    for (const error of result)
      faults.push({ ...placeOf([...path, ...error.path]), message: `${error.propString} ${error.message}`.trim() });
    return undefined;
  }

  return { data: document.toJS() as unknown, placeOf, validate };
}
