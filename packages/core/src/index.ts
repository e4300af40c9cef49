export * from './pack/pack.ts';
export * from './pack/sim-task.ts';
export * from './pack/track.ts';
export * from './questions/question.ts';
export * from './shape.ts';
export * from './sync/records.ts';
export * from './text.ts';
