import { dayIn } from '@ms-monitoring/core/calendar';
import { currentEvents, earlierVersions, type CareEvent, type ReceivedEvent } from '@ms-monitoring/core/reports/event';
import { timelineEntries, type TimelineEntry } from '@ms-monitoring/core/reports/timeline';
import { ongoingTreatments } from '@ms-monitoring/core/reports/treatments';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/useNow';
import { formatDay, formatInstant } from '../../utils/format';
import { ActionButton } from '../common/ActionButton';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { IconLine } from '../common/IconLine';
import { Column, Row } from '../common/Layout';
import { ShortList } from '../common/ShortList';
import { useCellStyle } from '../common/Stat';
import { DatedRow } from '../timeline/DatedRow';
import { eventText } from '../timeline/wording';
import { EventSheet } from './EventSheet';

interface EventsCardProps {
  patient: { id: string; displayName: string };
  events: readonly ReceivedEvent[];
  consented: boolean;
  timeZone: string;
  selectedId?: string;
  onChoose: (entry: TimelineEntry) => void;
  /** Loads the record again. */
  onChanged: () => Promise<unknown>;
}

/** A patient's events for their clinician, newest first, each with its authors and earlier versions. */
export function EventsCard({ patient, events, consented, timeZone, selectedId, onChoose, onChanged }: EventsCardProps) {
  const { t } = useTranslation();
  const today = dayIn(timeZone, useNow());
  const wide = useCellStyle(160);
  const [form, setForm] = useState<{ event?: CareEvent }>();
  const entries = useMemo(
    () =>
      timelineEntries({ events, reports: [] }, [], today, timeZone)
        .filter((entry) => 'event' in entry)
        .reverse(),
    [events, today, timeZone],
  );
  const removals = events.filter(({ kind }) => kind === 'removed').reverse();

  function historyOf(entry: ReceivedEvent): string[] {
    const signature = (one: ReceivedEvent) => ({
      name: one.authorName,
      date: formatInstant(one.receivedAt, 'medium', timeZone),
    });
    const action = entry.kind === 'removed' ? 'removed' : entry.corrects ? 'corrected' : 'entered';
    return [
      t(`events.${action}`, signature(entry)),
      ...earlierVersions(entry, events)
        .filter((one) => one.kind !== 'removed')
        .map((one) => t('events.earlier', { ...signature(one), text: eventText(one), day: formatDay(one.day) })),
    ];
  }

  return (
    <Card title={t('events.title')} testID="events">
      {entries.length === 0 && consented && <AppText tone="muted">{t('events.none')}</AppText>}
      <Column gap="hair">
        <ShortList items={entries} atFirst={5}>
          {(entry) => (
            <Row key={entry.id} gap="hair" wrap>
              <Column style={wide}>
                <DatedRow
                  kind={entry.kind}
                  day={entry.day}
                  text={eventText(entry.event)}
                  details={historyOf(entry.event)}
                  selected={entry.id === selectedId}
                  onPress={() => onChoose(entry)}
                />
              </Column>
              {consented && (
                <IconButton
                  icon="create-outline"
                  tone="accent"
                  label={t('events.correct', { text: eventText(entry.event), day: formatDay(entry.day) })}
                  onPress={() => setForm({ event: entry.event })}
                />
              )}
            </Row>
          )}
        </ShortList>
      </Column>
      <ShortList items={removals} atFirst={2}>
        {(removal) => (
          <AppText key={removal.id} variant="caption" tone="muted">
            {historyOf(removal).join('\n')}
          </AppText>
        )}
      </ShortList>
      {consented ? (
        <Row>
          <ActionButton kind="secondary" icon="add" label={t('events.add')} onPress={() => setForm({})} />
        </Row>
      ) : (
        <IconLine icon="lock-closed-outline" text={t('events.notConsented')} />
      )}
      {form && (
        <EventSheet
          patient={patient}
          event={form.event}
          today={today}
          ongoing={ongoingTreatments(currentEvents(events))}
          onChanged={onChanged}
          onClose={() => setForm(undefined)}
        />
      )}
    </Card>
  );
}
