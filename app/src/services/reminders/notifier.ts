import type { ReminderTask } from '@ms-monitoring/core/reminders';
import { TASK_TYPES } from '@ms-monitoring/core/tasks';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { t } from '../../locales/i18n';
import type { Notifier, ReminderScheduler } from './types';

const channelId = 'reminders';

/** Android needs the channel before it asks for permission or shows anything. */
async function prepareChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(channelId, {
    name: t('reminders.title'),
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

function triggersOf({ notices }: ReminderTask, timeLocal: string): Notifications.NotificationTriggerInput[] {
  const { DAILY, DATE } = Notifications.SchedulableTriggerInputTypes;
  if (notices !== 'daily') return notices.map((date) => ({ type: DATE, date, channelId }));
  return [{ type: DAILY, hour: Number(timeLocal.slice(0, 2)), minute: Number(timeLocal.slice(3)), channelId }];
}

// No notification handler is set, so nothing is shown over the open app, where it could spoil a test.
const scheduler: ReminderScheduler = {
  async schedule(task, timeLocal) {
    const { taskType } = task;
    const content = {
      title: t('reminders.noticeTitle'),
      body: t(`reminders.notice.${taskType}`),
      sound: true,
      data: { taskType },
    };
    await prepareChannel();
    await Promise.all(
      triggersOf(task, timeLocal).map((trigger) => Notifications.scheduleNotificationAsync({ content, trigger })),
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
    await prepareChannel();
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
