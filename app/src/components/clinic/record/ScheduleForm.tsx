import { zodResolver } from '@hookform/resolvers/zod';
import type { Schedule } from '@ms-monitoring/core/api/account';
import { everyDaysField, scheduleEntrySchema, type ScheduleEntry } from '@ms-monitoring/core/schedule';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import { SPACE } from '../../../constants/metrics';
import { themedStyles } from '../../../contexts/AppearanceContext';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { api, isApiError } from '../../../services/api';
import { notify } from '../../common/notify';
import { ActionButton } from '../../common/ActionButton';
import { FailureText } from '../../common/FailureText';
import { FormField } from '../../common/FormField';
import { Row } from '../../common/Layout';
import { Notice } from '../../common/Notice';
import { useCellStyle } from '../../common/Stat';
import { ToggleRow } from '../../common/ToggleRow';
import { ScheduleLines } from './ScheduleLines';

const scheduleForm = z.object({ entries: z.array(scheduleEntrySchema.extend({ everyDays: everyDaysField })) });

const asTyped = (entries: readonly ScheduleEntry[]) => ({
  entries: entries.map(({ taskType, everyDays, paused }) => ({ taskType, everyDays: String(everyDays), paused })),
});

/** Their schedule, but for the values in which mine differs from the one that I started from. */
const withMyChanges = (theirs: ScheduleEntry[], base: ScheduleEntry[], mine: ScheduleEntry[]) =>
  mine.map((entry, index) => {
    const pick = <Key extends keyof ScheduleEntry>(key: Key) =>
      (entry[key] === base[index]?.[key] ? (theirs[index] ?? entry) : entry)[key];
    return { taskType: entry.taskType, everyDays: pick('everyDays'), paused: pick('paused') };
  });

interface ScheduleFormProps {
  schedule: Schedule;
  reload: () => Promise<unknown>;
  onClose: () => void;
}

export function ScheduleForm({ schedule, reload, onClose }: ScheduleFormProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const cell = useCellStyle(190);
  const [opened] = useState(schedule);
  // A colleague's edit is built on only once it has been shown here.
  const [theirs, setTheirs] = useState<Schedule>();
  const { control, handleSubmit, formState, reset } = useForm({
    resolver: zodResolver(scheduleForm),
    defaultValues: asTyped(opened.entries),
  });
  const dialog = useLeaveGuard(formState.isDirty);
  const { patientId, revision, entries: base } = theirs ?? opened;

  const save = useMutation({
    async mutationFn(entries: ScheduleEntry[]) {
      try {
        await api('putSchedule', { body: { patientId, revision, entries } });
      } catch (error) {
        if (!isApiError(error, 'editConflict')) throw error;
        const current = await api('getSchedule', { query: { patientId } });
        reset(asTyped(withMyChanges(current.entries, base, entries)), { keepDefaultValues: true });
        return setTheirs(current);
      }
      await reload();
      notify(t('clinic.schedule.saved'));
      onClose();
    },
  });

  return (
    <>
      {opened.entries.map(({ taskType }, index) => {
        const task = t(`tasks.${taskType}`);
        return (
          <Row key={taskType} role="group" aria-label={task} gap="page" wrap style={styles.task}>
            <View style={cell}>
              <FormField
                control={control}
                name={`entries.${index}.everyDays`}
                label={t('clinic.schedule.days', { task })}
                inputMode="numeric"
              />
            </View>
            <View style={[cell, styles.pause]}>
              <Controller
                control={control}
                name={`entries.${index}.paused`}
                render={({ field }) => (
                  <ToggleRow
                    label={t('clinic.schedule.pause', { task })}
                    value={field.value}
                    onChange={field.onChange}
                  />
                )}
              />
            </View>
          </Row>
        );
      })}
      {theirs && (
        <Notice tone="bad" title={t('clinic.schedule.conflictTitle')} message={t('clinic.schedule.conflict')}>
          <ScheduleLines entries={theirs.entries} />
        </Notice>
      )}
      <FailureText error={save.error} />
      <Row wrap>
        <ActionButton
          label={t('clinic.schedule.save')}
          busy={save.isPending}
          onPress={handleSubmit(({ entries }) => save.mutate(entries))}
        />
        <ActionButton kind="quiet" label={t('common.cancel')} onPress={onClose} />
      </Row>
      {dialog}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  task: {
    alignItems: 'flex-end',
    rowGap: 0,
    paddingBottom: SPACE.small,
    borderBottomWidth: 1,
    borderColor: colors.track,
  },
  pause: { paddingBottom: SPACE.tight },
}));
