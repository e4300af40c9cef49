/** Handlers by `KeyboardEvent.key`, letters in lower case. */
export type KeyHandlers = Record<string, (() => void) | undefined>;

/** Keyboard shortcuts exist in the browser only. */
export function useKeys(_handlers: KeyHandlers): void {}
