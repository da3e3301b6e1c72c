import { weeksTakenPart } from '@ms-monitoring/core/weeksTakenPart';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { recordOf } from '../../config/tasks';
import { usePatient } from '../../contexts/PatientContext';
import { useAllSessions } from '../../hooks/useSessions';
import { useTextScale } from '../../hooks/useTextScale';
import { AppText } from '../common/AppText';
import { Column, Row } from '../common/Layout';
import { Ring } from '../common/Ring';
import type { DayAgenda } from './useAgenda';

function Weeks({ centred }: { centred?: boolean }) {
  const { t } = useTranslation();
  const { scheduleFacts } = usePatient();
  const sessions = useAllSessions();
  const count = useMemo(() => sessions && weeksTakenPart(sessions, scheduleFacts), [sessions, scheduleFacts]);
  if (count === 0) return null;
  // The line keeps its place while the history loads, so that no card moves under a finger.
  return (
    <AppText variant="caption" tone="muted" centred={centred}>
      {count ? t('home.weeks', { count }) : '\u00a0'}
    </AppText>
  );
}

export function DayProgress({ agenda: { open, done } }: { agenda: DayAgenda }) {
  const { t } = useTranslation();
  const scale = useTextScale();
  const counts = { done: done.length, total: open.length + done.length };
  // In very large text the ring would push every task off the screen.
  if (counts.total === 0 || scale >= 1.5) return <Weeks centred />;

  const left = open.filter(({ noted }) => !noted);
  const minutes = left.reduce((sum, { taskType }) => sum + recordOf(taskType).minutes, 0);
  function outlook() {
    if (left.length === 0) return t(open.length === 0 ? 'home.allDone' : 'home.restToday');
    const isSettlingIn = left.length > 1 && left.every(({ neverDone }) => neverDone);
    return isSettlingIn ? t('home.oneAtATime') : t('home.toGo', { count: minutes });
  }

  return (
    <Row centred>
      <Ring fraction={counts.done / counts.total} size={56 * scale} label={t('home.progress', counts)}>
        <AppText variant="strong">{t('home.fraction', counts)}</AppText>
      </Ring>
      <Column gap="hair" style={styles.words}>
        <AppText variant="strong">{outlook()}</AppText>
        <Weeks />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ words: { flexShrink: 1 } });
