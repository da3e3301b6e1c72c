import { zodResolver } from '@hookform/resolvers/zod';
import type { Schedule } from '@ms-monitoring/core/api/account';
import { everyDaysField, scheduleEntrySchema, type ScheduleEntry } from '@ms-monitoring/core/schedule';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { api, isApiError } from '../../services/api';
import { notify } from '../common/notify';
import { ActionButton } from '../common/ActionButton';
import { FailureText } from '../common/FailureText';
import { FormField } from '../common/FormField';
import { Row } from '../common/Layout';
import { Notice } from '../common/Notice';
import { StatGrid, useCellStyle } from '../common/Stat';
import { ToggleRow } from '../common/ToggleRow';
import { ScheduleLines } from './ScheduleLines';

const scheduleForm = z.object({ entries: z.array(scheduleEntrySchema.extend({ everyDays: everyDaysField })) });

interface ScheduleFormProps {
  schedule: Schedule;
  reload: () => Promise<unknown>;
  onClose: () => void;
}

export function ScheduleForm({ schedule, reload, onClose }: ScheduleFormProps) {
  const { t } = useTranslation();
  const cell = useCellStyle(240);
  const [opened] = useState(schedule);
  // A colleague's edit is built on only once it has been shown here.
  const [theirs, setTheirs] = useState<Schedule>();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(scheduleForm),
    defaultValues: { entries: opened.entries.map((entry) => ({ ...entry, everyDays: String(entry.everyDays) })) },
  });
  const dialog = useLeaveGuard(formState.isDirty);
  const { patientId, revision, entries: current } = theirs ?? opened;

  const withMyChanges = (typed: ScheduleEntry[]) =>
    typed.map((mine, index) => {
      const pick = <Key extends keyof ScheduleEntry>(key: Key) =>
        (mine[key] === opened.entries[index]?.[key] ? (current[index] ?? mine) : mine)[key];
      return { taskType: mine.taskType, everyDays: pick('everyDays'), paused: pick('paused') };
    });

  const save = useMutation({
    async mutationFn(typed: ScheduleEntry[]) {
      try {
        await api('putSchedule', { body: { patientId, revision, entries: withMyChanges(typed) } });
      } catch (error) {
        if (!isApiError(error, 'editConflict')) throw error;
        return setTheirs(await api('getSchedule', { query: { patientId } }));
      }
      await reload();
      notify(t('clinic.schedule.saved'));
      onClose();
    },
  });

  return (
    <>
      <StatGrid>
        {opened.entries.map(({ taskType }, index) => {
          const task = t(`tasks.${taskType}`);
          return (
            <View key={taskType} style={cell}>
              <FormField
                control={control}
                name={`entries.${index}.everyDays`}
                label={t('clinic.schedule.days', { task })}
                inputMode="numeric"
              />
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
          );
        })}
      </StatGrid>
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
