export * from './accounts';
export * from './auth';
export * from './patients';
export * from './privacy';
