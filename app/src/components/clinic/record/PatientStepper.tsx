import { useTranslation } from 'react-i18next';
import { useDesk } from '../../../contexts/DeskContext';
import { IconButton } from '../../common/IconButton';
import { Row } from '../../common/Layout';

/** Moves through the list as it stands. */
export function PatientStepper({ id, goTo }: { id: string; goTo: (patientId?: string) => void }) {
  const { t } = useTranslation();
  const { rows } = useDesk();
  const index = rows.findIndex((row) => row.id === id);
  const [previous, next] = [rows[index - 1], rows[index + 1]];
  return (
    <Row gap="hair">
      <IconButton
        icon="chevron-up"
        label={t('record.previous')}
        disabled={!previous}
        onPress={() => goTo(previous?.id)}
      />
      <IconButton icon="chevron-down" label={t('record.next')} disabled={!next} onPress={() => goTo(next?.id)} />
    </Row>
  );
}
