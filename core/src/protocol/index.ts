export * from './account';
export * from './apiError';
export * from './cursor';
export * from './sync';
export * from './unit';
