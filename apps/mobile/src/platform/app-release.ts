/** Calls back with the action that switches to a newly downloaded release. Phones update through their store. */
export function watchForRelease(_onReady: (apply: () => void) => void): void {}
