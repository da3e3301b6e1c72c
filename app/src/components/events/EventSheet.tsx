import type { Day } from '@ms-monitoring/core/calendar';
import type { CareEvent, EventEntry } from '@ms-monitoring/core/reports/event';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../hooks/useConfirm';
import { api, isApiError } from '../../services/api';
import { errorText } from '../../utils/wording';
import { ActionButton } from '../common/ActionButton';
import { AppText } from '../common/AppText';
import { asTyped } from '../common/DateField';
import { ProblemText } from '../common/ProblemText';
import { Sheet } from '../history/Sheet';
import { EventFields } from './EventFields';
import { eventResolver, type EventValues } from './eventForm';

interface EventSheetProps {
  patient: { id: string; displayName: string };
  /** The event to correct. Without one, an event is added. */
  event?: CareEvent;
  today: Day;
  ongoing: string[];
  onChanged: () => Promise<unknown>;
  onClose: () => void;
}

const valuesOf = (event?: CareEvent): EventValues => ({
  kind: event?.kind ?? null,
  day: event ? asTyped(event.day) : '',
  lastDay: event?.kind === 'steroidCourse' && event.lastDay ? asTyped(event.lastDay) : '',
  name: event && 'name' in event ? event.name : '',
  score: event?.kind === 'edss' ? event.score : null,
  judgement: event?.kind === 'episode' ? event.judgement : null,
});

export function EventSheet({ patient, event, today, ongoing, onChanged, onClose }: EventSheetProps) {
  const { t } = useTranslation();
  const { confirm, dialog } = useConfirm();
  // One id for every try, so that a lost reply cannot make two entries.
  const [id] = useState(() => randomUUID());
  const known = { id, patientId: patient.id, corrects: event?.id ?? null };
  const { control, handleSubmit, formState } = useForm({
    resolver: eventResolver(known, today),
    defaultValues: valuesOf(event),
  });
  const { isDirty } = formState;
  const save = useMutation({
    mutationFn: (body: EventEntry) => api('addEvent', { body }),
    onSuccess: () => onChanged().then(onClose),
    onError: () => void onChanged(),
  });

  function failureText(error: Error) {
    if (isApiError(error, 'editConflict')) return t('events.conflict');
    if (isApiError(error, 'eventClash')) return t('events.alreadySaved');
    return isApiError(error, 'consentRequired') ? t('events.notConsented') : errorText(error);
  }

  async function leave() {
    const question = {
      title: t('common.discardTitle'),
      message: t('common.discardMessage'),
      confirmLabel: t('common.discard'),
    };
    if (!isDirty || (await confirm({ ...question, destructive: true }))) onClose();
  }

  async function remove(corrects: string) {
    const question = {
      title: t('events.removeTitle'),
      message: t('events.removeMessage'),
      confirmLabel: t('events.removeConfirm'),
    };
    if (await confirm({ ...question, destructive: true })) save.mutate({ ...known, kind: 'removed', corrects });
  }

  const submit = handleSubmit((entry) => (event && !isDirty ? onClose() : save.mutate(entry)));
  return (
    <Sheet
      title={event ? t('events.correctTitle') : t('events.add')}
      onBack={leave}
      footer={
        <>
          {save.error && <ProblemText>{failureText(save.error)}</ProblemText>}
          <ActionButton label={t('common.save')} busy={save.isPending} onPress={submit} />
        </>
      }
    >
      <AppText variant="heading">{patient.displayName}</AppText>
      <EventFields control={control} today={today} ongoing={ongoing} />
      <AppText variant="caption" tone="muted">
        {event ? t('events.keepsEarlier') : t('events.patientSees')}
      </AppText>
      {event && <ActionButton kind="destructive" label={t('events.remove')} onPress={() => remove(event.id)} />}
      {dialog}
    </Sheet>
  );
}
