import { DEFAULT_REMINDERS, planReminders, reminderSettingsSchema } from '@ms-monitoring/core/reminders';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useSyncExternalStore } from 'react';
import { z } from 'zod';
import { useLanguage } from '../contexts/LanguageContext';
import { usePatient, usePatientData } from '../contexts/PatientContext';
import { defineSetting } from '../data/settings';
import { deviceTimeZone } from '../utils/format';
import { notifier, planKeeper } from '../services/reminders';
import { useSetting } from './useSetting';
import { useWakeUps } from './useWakeUps';

export const REMINDERS = defineSetting('reminders', reminderSettingsSchema, DEFAULT_REMINDERS);
const ASKED_TO_NOTIFY = defineSetting('askedToNotify', z.boolean(), false);

export const useReminderStatus = () => useSyncExternalStore(planKeeper.subscribe, () => planKeeper.status);

/** Shows the system's question, then schedules what its answer allows. */
export async function askToNotify(): Promise<void> {
  // If asking fails, the permission stays as it was, and the Reminders screen shows that.
  await notifier.askPermission().catch(() => undefined);
  await planKeeper.retry();
}

/** Keeps the phone's reminders in step with the patient's tasks. */
export function useReminderPlan(): void {
  const { consent, history, scheduleFacts } = usePatient();
  const [settings] = useSetting(REMINDERS);
  const [asked, saveAsked] = useSetting(ASKED_TO_NOTIFY);
  const { permission } = useReminderStatus();
  const wanted = consent.monitoring && consent.reminders && history === 'known';

  const plan = useCallback(
    () => void planKeeper.replace(wanted ? planReminders(scheduleFacts, settings, deviceTimeZone(), new Date()) : []),
    [wanted, scheduleFacts, settings],
  );
  // The system holds each reminder's words, so another language needs them scheduled again.
  const { language } = useLanguage();
  useEffect(plan, [plan, language]);
  useWakeUps(plan, undefined);

  useEffect(() => {
    if (!wanted || asked || permission !== 'askable') return;
    saveAsked(true).catch(() => undefined);
    void askToNotify();
  }, [wanted, asked, permission, saveAsked]);
}

/** Opens the intro of a tapped reminder's task. Use it above the stack: a screen's effects run before that is ready. */
export function useReminderTaps(): void {
  const navigation = useNavigation();
  const { openSessions } = usePatientData().store;
  useEffect(
    () =>
      notifier.watchTaps((taskType) => {
        // Opening a task would end the test that is running.
        if (openSessions.anyRunning) return;
        navigation.navigate('Task', { taskType }, { pop: true });
      }),
    [navigation, openSessions],
  );
}
