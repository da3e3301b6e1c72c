import type { ReplyOf } from '@ms-monitoring/core/api/routes';
import { planMails, type MailChoice } from '@ms-monitoring/core/reminderMail';
import { DEFAULT_REMINDER_TIME } from '@ms-monitoring/core/reminders';
import { useTranslation } from 'react-i18next';
import { usePatient } from '../../contexts/PatientContext';
import { useNow } from '../../hooks/useNow';
import { useMailChange } from '../../hooks/useReminderMail';
import { deviceTimeZone, formatInstant } from '../../utils/format';
import { ActionButton } from '../common/ActionButton';
import { FailureText } from '../common/FailureText';
import { IconLine } from '../common/IconLine';
import { Notice } from '../common/Notice';
import { ToggleRow } from '../common/ToggleRow';
import { TimeChoice } from './TimeChoice';

function NextMail({ choice, now }: { choice: MailChoice; now: Date }) {
  const { t } = useTranslation();
  const { history, scheduleFacts } = usePatient();
  if (history !== 'known') return null;
  const next = planMails(scheduleFacts, choice, now).find(({ at }) => at > now);
  const text = next
    ? t('reminders.mail.next', { date: formatInstant(next.at, 'weekday') })
    : t('reminders.mail.noNext');
  return <IconLine icon="mail-outline" text={text} />;
}

export function MailForm({ choice, canSend }: ReplyOf<'getReminderMail'>) {
  const { t } = useTranslation();
  const address = usePatient().account.user.authSubject;
  const now = useNow();
  const change = useMailChange();
  const shown = (change.isPending ? change.variables : choice) ?? { enabled: false, timeLocal: DEFAULT_REMINDER_TIME };
  const save = (changed: Partial<MailChoice>) => change.mutate({ ...shown, ...changed, timeZone: deviceTimeZone() });
  const hasMoved = choice && formatInstant(now, 'time', choice.timeZone) !== formatInstant(now, 'time');

  return (
    <>
      <ToggleRow
        label={t('reminders.mail.label')}
        hint={t('reminders.mail.hint', { address })}
        value={choice?.enabled ?? false}
        disabled={change.isPending}
        onChange={(enabled) => save({ enabled })}
      />
      {choice?.enabled && (
        <>
          <TimeChoice
            name={t('reminders.mail.title')}
            timeLocal={shown.timeLocal}
            onChange={(timeLocal) => save({ timeLocal })}
          />
          {canSend ? (
            <NextMail choice={choice} now={now} />
          ) : (
            <Notice tone="bad" message={t('reminders.mail.cannotSend')} />
          )}
          {hasMoved && (
            <Notice icon="globe-outline" message={t('reminders.mail.otherZone', { zone: choice.timeZone })}>
              <ActionButton kind="secondary" label={t('reminders.mail.useThisZone')} onPress={() => save({})} />
            </Notice>
          )}
        </>
      )}
      <FailureText error={change.error} />
    </>
  );
}
