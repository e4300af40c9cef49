import type { RefusalCode } from '@certprep/core';

/** Becomes a reply of `{error, message}`, with the code's status. */
export class Refusal extends Error {
  readonly code: RefusalCode;

  constructor(code: RefusalCode, message: string) {
    super(message);
    this.code = code;
  }
}
