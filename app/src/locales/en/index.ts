export * from './common';
export * from './errors';
export * from './flags';
export * from './measures';
export * from './task';
