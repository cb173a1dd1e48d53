export * from './backupFormat';
export * from './planRestore';
