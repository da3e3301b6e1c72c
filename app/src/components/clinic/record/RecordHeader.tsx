import type { PatientDetail } from '@ms-monitoring/core/api/clinic';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../../constants/metrics';
import { useDesk } from '../../../contexts/DeskContext';
import { useAtDesk } from '../../../hooks/useAtDesk';
import { AppText } from '../../common/AppText';
import { IconButton } from '../../common/IconButton';
import { Column, Row } from '../../common/Layout';
import { DeskNews } from '../DeskNews';
import { Assignment } from './Assignment';
import { identifiersOf } from './identifiers';

interface RecordHeaderProps {
  detail: PatientDetail;
  /** A line below the name. */
  status: ReactNode;
  onBack: () => void;
}

/** It never scrolls away, so that no chart is read without the name. */
export function RecordHeader({ detail, status, onBack }: RecordHeaderProps) {
  const { t } = useTranslation();
  const atDesk = useAtDesk();
  const { newlyUrgent, justReviewed } = useDesk();
  return (
    <Row gap="small" wrap={!atDesk} style={styles.header}>
      <Row gap="tight" style={styles.who}>
        <IconButton icon="arrow-back" label={t('common.back')} onPress={onBack} />
        <Column style={styles.name}>
          <AppText variant="heading" level={1}>
            {detail.displayName}
          </AppText>
          <AppText variant="caption" tone="muted">
            {identifiersOf(detail)}
          </AppText>
        </Column>
      </Row>
      {atDesk && <Assignment detail={detail} />}
      {(atDesk || justReviewed || newlyUrgent.patients.length > 0) && <DeskNews />}
      {status && <Column style={styles.status}>{status}</Column>}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { rowGap: 0, paddingVertical: SPACE.tight, paddingLeft: SPACE.tight, paddingRight: SPACE.page },
  status: { width: '100%', paddingLeft: SPACE.gap },
  who: { flexShrink: 1 },
  name: { flexShrink: 1, gap: 0 },
});
