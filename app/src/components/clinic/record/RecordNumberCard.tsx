import type { PatientDetail } from '@ms-monitoring/core/api/clinic';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../common/Card';
import { MenuRow } from '../../common/MenuRow';
import { RecordNumberForm } from './RecordNumberForm';

export function RecordNumberCard({ detail, reload }: { detail: PatientDetail; reload: () => Promise<unknown> }) {
  const { t } = useTranslation();
  const [editing, setEditing] = useState(false);
  return editing ? (
    <Card>
      <RecordNumberForm detail={detail} reload={reload} onClose={() => setEditing(false)} />
    </Card>
  ) : (
    <MenuRow
      icon="create-outline"
      label={t(detail.recordNumber ? 'clinic.record.editNumber' : 'clinic.record.addNumber')}
      onPress={() => setEditing(true)}
    />
  );
}
