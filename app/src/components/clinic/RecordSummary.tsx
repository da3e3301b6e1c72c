import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PatientRecord } from '../../hooks/usePatientRecord';
import { api } from '../../services/api';
import { formatInstant } from '../../utils/format';
import { notify } from '../common/notify';
import { ActionButton } from '../common/ActionButton';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { FailureText } from '../common/FailureText';
import { Column, Row } from '../common/Layout';
import { Marks } from './Marks';
import { RecordNumberForm } from './RecordNumberForm';

interface RecordSummaryProps {
  record: PatientRecord;
  timeZone: string;
  reload: () => Promise<unknown>;
}

export function RecordSummary({ record: { detail, cursor }, timeZone, reload }: RecordSummaryProps) {
  const { t } = useTranslation();
  const [editing, setEditing] = useState(false);
  const { id, reference, recordNumber, lastSessionAt, reviewedAt } = detail;
  const review = useMutation({
    mutationFn: () => api('markReviewed', { params: { id }, body: { cursor } }).then(reload),
    onSuccess: () => notify(t('clinic.record.markedReviewed')),
  });
  const dateOf = (instant: string) => ({ date: formatInstant(instant, 'dateTime', timeZone) });

  return (
    <Card>
      <Column gap="hair">
        <Row wrap>
          <AppText variant="strong">{t('clinic.reference', { reference })}</AppText>
          {recordNumber !== '' && (
            <AppText variant="strong">{t('clinic.record.numberValue', { number: recordNumber })}</AppText>
          )}
        </Row>
        <AppText tone="muted">
          {lastSessionAt ? t('clinic.lastSession', dateOf(lastSessionAt)) : t('clinic.noSession')}
        </AppText>
        <AppText tone="muted">
          {reviewedAt ? t('clinic.record.reviewed', dateOf(reviewedAt)) : t('clinic.record.neverReviewed')}
        </AppText>
      </Column>
      <Marks patient={detail} />
      {editing ? (
        <RecordNumberForm detail={detail} reload={reload} onClose={() => setEditing(false)} />
      ) : (
        <Row gap="small" wrap>
          <ActionButton
            icon="checkmark-done"
            label={t('clinic.record.markReviewed')}
            busy={review.isPending}
            onPress={review.mutate}
          />
          <ActionButton
            kind="quiet"
            icon="create-outline"
            label={t(recordNumber ? 'clinic.record.editNumber' : 'clinic.record.addNumber')}
            onPress={() => setEditing(true)}
          />
        </Row>
      )}
      <FailureText error={review.error} />
    </Card>
  );
}
