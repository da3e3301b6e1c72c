import type { PlannedNotice } from '@ms-monitoring/core/reminders';
import { TASK_TYPES } from '@ms-monitoring/core/tasks';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { t } from '../../locales/i18n';
import type { Notifier, ReminderScheduler } from './types';

const CHANNELS = { sounding: 'reminders', quiet: 'furtherReminders' };

/** Android needs a channel before it asks for permission or shows anything, and the channel decides the sound. */
async function prepareChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  const { DEFAULT, LOW } = Notifications.AndroidImportance;
  await Notifications.setNotificationChannelAsync(CHANNELS.sounding, {
    name: t('reminders.title'),
    importance: DEFAULT,
  });
  await Notifications.setNotificationChannelAsync(CHANNELS.quiet, { name: t('reminders.further'), importance: LOW });
}

/** Expo counts weekdays from Sunday as 1, and months from 0. */
function triggerOf(notice: PlannedNotice, timeLocal: string): Notifications.NotificationTriggerInput {
  const { DAILY, WEEKLY, MONTHLY, YEARLY, DATE } = Notifications.SchedulableTriggerInputTypes;
  const channelId = notice.sounds ? CHANNELS.sounding : CHANNELS.quiet;
  const time = { hour: Number(timeLocal.slice(0, 2)), minute: Number(timeLocal.slice(3)), channelId };
  const date = new Date(notice.day);
  const triggers = {
    daily: { type: DAILY, ...time },
    weekly: { type: WEEKLY, weekday: date.getUTCDay() + 1, ...time },
    monthly: { type: MONTHLY, day: date.getUTCDate(), ...time },
    yearly: { type: YEARLY, month: date.getUTCMonth(), day: date.getUTCDate(), ...time },
    never: { type: DATE, date: notice.at, channelId },
  } as const;
  return triggers[notice.repeats];
}

// No notification handler is set, so nothing is shown over the open app, where it could spoil a test.
const scheduler: ReminderScheduler = {
  async schedule({ taskType, notices }, timeLocal) {
    const content = { title: t('reminders.noticeTitle'), body: t(`reminders.notice.${taskType}`), data: { taskType } };
    await prepareChannels();
    await Promise.all(
      notices.map((notice) =>
        Notifications.scheduleNotificationAsync({
          content: { ...content, sound: notice.sounds },
          trigger: triggerOf(notice, timeLocal),
        }),
      ),
    );
  },

  async cancelAll() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },

  // Android 13 says "denied" before it has ever asked, and sets `granted` even when notifications are switched off.
  async permissionState() {
    const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (status === Notifications.PermissionStatus.GRANTED) return 'granted';
    return canAskAgain && !granted ? 'askable' : 'denied';
  },
};

export const notifier: Notifier = {
  scheduler,

  async askPermission() {
    await prepareChannels();
    await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  },

  watchTaps(onTap) {
    const open = (response: Notifications.NotificationResponse | null) => {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      const taskType = TASK_TYPES.find((type) => type === response.notification.request.content.data?.taskType);
      if (taskType) onTap(taskType);
    };
    const subscription = Notifications.addNotificationResponseReceivedListener(open);
    open(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },
};
