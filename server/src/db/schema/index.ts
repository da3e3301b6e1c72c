export * from './accounts';
export * from './auth';
export * from './endings';
export * from './dailyMail';
export * from './patients';
export * from './privacy';
export * from './reports';
export * from './reviews';
