import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDesk } from '../../../contexts/DeskContext';
import { useAtDesk } from '../../../hooks/useAtDesk';
import { Row } from '../../common/Layout';
import { notify } from '../../common/notify';
import { useCellStyle } from '../../common/Stat';
import { PeriodPicker } from '../../history/PeriodPicker';
import { VisitSummary } from '../../summary/VisitSummary';
import { ToolButton } from '../ToolButton';
import { Assignment } from './Assignment';
import { identifiersOf } from './identifiers';
import { recordAsText } from './recordAsText';
import type { RecordParts } from './recordParts';
import { AskForTest } from './TestRequests';

export function RecordTools({ record, courses, choice }: RecordParts) {
  const { t } = useTranslation();
  const atDesk = useAtDesk();
  const { name: facilityName, timezone } = useDesk().facility;
  const [sheet, setSheet] = useState<'ask' | 'summary'>();
  const close = () => setSheet(undefined);
  const { detail, sessions, story } = record;

  async function copy() {
    const copied = await setStringAsync(recordAsText(record, courses, timezone, new Date())).catch(() => false);
    notify(t(copied ? 'record.copy.done' : 'record.copy.failed'), copied ? 'success' : 'error');
  }

  return (
    <Row gap="small" wrap style={styles.tools}>
      <View style={useCellStyle(380)}>
        <PeriodPicker choice={choice} />
      </View>
      {!atDesk && <Assignment detail={detail} />}
      <ToolButton icon="paper-plane-outline" label={t('record.ask.action')} onPress={() => setSheet('ask')} />
      <ToolButton icon="copy-outline" label={t('record.copy.action')} onPress={copy} />
      <ToolButton icon="document-text-outline" label={t('summary.title')} onPress={() => setSheet('summary')} />
      {sheet === 'ask' && <AskForTest detail={detail} onClose={close} />}
      {sheet === 'summary' && (
        <VisitSummary
          {...{ sessions, story }}
          onlyShared
          name={detail.displayName}
          details={[facilityName, identifiersOf(detail)].join(t('common.listSeparator'))}
          schedule={detail.schedule.entries}
          consentedAt={detail.firstConsentAt}
          timeZone={timezone}
          onClose={close}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ tools: { alignItems: 'flex-start', rowGap: 0 } });
