export * from './monthGroups';
export * from './search';
export * from './suggestions';
