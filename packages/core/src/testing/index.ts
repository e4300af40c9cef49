export * from './content.ts';
export * from './history.ts';
