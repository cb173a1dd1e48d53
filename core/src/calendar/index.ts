export * from './calendarDate';
export * from './dateFormat';
export * from './period';
