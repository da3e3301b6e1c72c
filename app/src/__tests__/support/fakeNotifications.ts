import { toZonedTime } from 'date-fns-tz/toZonedTime';
import { Platform } from 'react-native';

const IOS_PENDING_LIMIT = 64;

const fresh = () => ({
  /** 'unasked', 'allowed' or 'refused'. */
  permission: 'allowed',
  /** What the person says to the system's question. */
  answer: 'allowed',
  timesAsked: 0,
  refusesToSchedule: false,
  channels: new Set(),
  pending: [],
  shown: [],
  lastResponse: null,
});
const tapListeners = new Set<(response) => void>();

/** A repeating trigger comes whenever the parts that it names match. */
function isSetFor({ type, channelId, ...wanted }, moment: Date) {
  if (type === 'date') return +wanted.date === +moment;
  const clock = toZonedTime(moment, 'Europe/London');
  const parts = {
    month: clock.getMonth(),
    day: clock.getDate(),
    weekday: clock.getDay() + 1,
    hour: clock.getHours(),
    minute: clock.getMinutes(),
  };
  return Object.entries(wanted).every(([part, value]) => parts[part] === value);
}

/** The phone's notification centre, on a London clock. */
export const notifications = {
  ...fresh(),

  /** Shows what is set for exactly this moment, and returns it. */
  deliverAt(moment: Date) {
    const due = notifications.pending.filter(({ trigger }) => isSetFor(trigger, moment));
    notifications.shown.push(...due);
    return due;
  },

  tap(request) {
    notifications.lastResponse = { notification: { request } };
    tapListeners.forEach((listener) => listener(notifications.lastResponse));
  },
};

function permissions() {
  const { permission } = notifications;
  const refusedStatus = permission === 'unasked' && Platform.OS === 'ios' ? 'undetermined' : 'denied';
  const granted = permission === 'allowed';
  return { status: granted ? 'granted' : refusedStatus, granted, canAskAgain: permission !== 'refused' };
}

export const notificationsModule = {
  AndroidImportance: { DEFAULT: 5, LOW: 4 },
  PermissionStatus: { GRANTED: 'granted' },
  SchedulableTriggerInputTypes: {
    DAILY: 'daily',
    WEEKLY: 'weekly',
    MONTHLY: 'monthly',
    YEARLY: 'yearly',
    DATE: 'date',
  },
  setNotificationChannelAsync: async (id) => void notifications.channels.add(id),
  getPermissionsAsync: async () => permissions(),
  async requestPermissionsAsync() {
    const canShow = Platform.OS === 'ios' || notifications.channels.size > 0;
    if (canShow && notifications.permission === 'unasked') {
      Object.assign(notifications, { permission: notifications.answer, timesAsked: notifications.timesAsked + 1 });
    }
    return permissions();
  },
  async scheduleNotificationAsync(request) {
    if (notifications.refusesToSchedule || request.trigger.date <= new Date()) throw new Error('Failed to schedule.');
    if (Platform.OS === 'android' && !notifications.channels.has(request.trigger.channelId)) return;
    if (notifications.pending.length < IOS_PENDING_LIMIT) notifications.pending.push(request);
  },
  cancelAllScheduledNotificationsAsync: async () => void (notifications.pending = []),
  dismissAllNotificationsAsync: async () => void (notifications.shown = []),
  getLastNotificationResponse: () => notifications.lastResponse,
  clearLastNotificationResponse: () => void (notifications.lastResponse = null),
  addNotificationResponseReceivedListener(listener) {
    tapListeners.add(listener);
    return { remove: () => tapListeners.delete(listener) };
  },
};

export const resetNotifications = () => Object.assign(notifications, fresh());
