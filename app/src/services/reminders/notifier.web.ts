import type { Notifier } from './types';

const nothing = () => Promise.resolve();

/** A browser can notify a closed page only through a push service, and this app uses none. */
export const notifier: Notifier = {
  scheduler: { schedule: nothing, cancelAll: nothing, permissionState: () => Promise.resolve('unsupported') },
  askPermission: nothing,
  watchTaps: () => () => undefined,
};
