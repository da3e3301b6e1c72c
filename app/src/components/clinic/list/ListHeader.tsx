import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../../constants/metrics';
import { useDesk } from '../../../contexts/DeskContext';
import { useAtDesk } from '../../../hooks/useAtDesk';
import { AppText } from '../../common/AppText';
import { Column, Row } from '../../common/Layout';
import { DeskNews } from '../DeskNews';
import { Freshness } from '../Freshness';
import { FilterCounts } from './FilterCounts';
import { SearchAndSort } from './SearchAndSort';

/** News has a place kept for it, so that no row moves when it comes. */
export function ListHeader({ onRefresh }: { onRefresh: () => void }) {
  const { t } = useTranslation();
  const { list, outOfOrder, overview } = useDesk();
  const atDesk = useAtDesk();
  const title = (
    <AppText variant={atDesk ? 'title' : 'heading'} level={1} style={styles.title}>
      {t('tabs.Patients')}
    </AppText>
  );
  const freshness = <Freshness query={list} updating={overview?.updating} {...{ outOfOrder, onRefresh }} />;

  return atDesk ? (
    <Column gap="small" style={styles.header}>
      <Row gap="page">
        {title}
        <SearchAndSort />
        <DeskNews />
        {freshness}
      </Row>
      <FilterCounts />
    </Column>
  ) : (
    <Column gap="hair" style={styles.header}>
      <Row wrap>
        {title}
        <DeskNews />
      </Row>
      {freshness}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACE.page, paddingTop: SPACE.small },
  title: { flexShrink: 0 },
});
