import { StyleSheet } from 'react-native';
import { useDesk } from '../../../contexts/DeskContext';
import { Column, Row } from '../../common/Layout';
import { useCellStyle } from '../../common/Stat';
import { EventsCard } from '../../events/EventsCard';
import { ReportsCard } from '../../reports/ReportsCard';
import { EarlierReviews } from '../review/EarlierReviews';
import { DownloadCard } from './DownloadCard';
import { RecordNumberCard } from './RecordNumberCard';
import type { RecordParts } from './recordParts';
import { ScheduleCard } from './ScheduleCard';

interface RecordCardsProps extends Omit<RecordParts, 'courses'> {
  showCharts: () => void;
}

/** The rest of a record, under its charts. */
export function RecordCards({ record: { detail, story }, choice, showCharts }: RecordCardsProps) {
  const { facility, refresh } = useDesk();
  const column = useCellStyle(360);
  return (
    <Row wrap style={styles.columns}>
      <Column style={column}>
        <EventsCard
          patient={detail}
          events={story.events}
          consented={story.consented}
          timeZone={facility.timezone}
          selectedId={choice.centre?.id}
          onChoose={(entry) => {
            choice.centreOn(entry);
            showCharts();
          }}
          onChanged={refresh}
        />
        <ReportsCard story={story} reviewedCount={detail.reviewed.reports} timeZone={facility.timezone} />
        <DownloadCard detail={detail} />
      </Column>
      <Column style={column}>
        <EarlierReviews patient={detail} />
        <ScheduleCard schedule={detail.schedule} reload={refresh} />
        <RecordNumberCard detail={detail} reload={refresh} />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ columns: { alignItems: 'flex-start' } });
