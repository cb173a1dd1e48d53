export * from './boardFilter';
export * from './evaluateBoard';
export * from './snapshot';
