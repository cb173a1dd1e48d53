export * from './deadlines';
export * from './forecast';
export * from './openingTotalEntry';
export * from './reminderSchedule';
