export * from './check-content.ts';
export * from './fault.ts';
export * from './pack/write-packs.ts';
