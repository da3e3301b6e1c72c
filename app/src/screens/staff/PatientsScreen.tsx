import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyList } from '../../components/clinic/list/EmptyList';
import { FilterCounts } from '../../components/clinic/list/FilterCounts';
import { ListHeader } from '../../components/clinic/list/ListHeader';
import { PatientRows } from '../../components/clinic/list/PatientRows';
import { SearchAndSort } from '../../components/clinic/list/SearchAndSort';
import { ActionButton } from '../../components/common/ActionButton';
import { Page } from '../../components/common/Page';
import { WIDEST_PAGE } from '../../constants/metrics';
import { useDesk } from '../../contexts/DeskContext';
import { useAtDesk } from '../../hooks/useAtDesk';
import type { TabProps } from '../../navigation/routes';

export function PatientsScreen({ navigation }: TabProps<'Patients'>) {
  const { t } = useTranslation();
  const atDesk = useAtDesk();
  const { list, rows, refresh, sortAgain } = useDesk();
  const open = useCallback((id: string) => navigation.navigate('Patient', { id }), [navigation]);
  const refreshAndSort = () => refresh().then(sortAgain);

  return (
    <Page maxWidth={WIDEST_PAGE} header={<ListHeader onRefresh={refreshAndSort} />} onRefresh={refreshAndSort}>
      {!atDesk && <SearchAndSort />}
      {!atDesk && <FilterCounts />}
      {rows.length > 0 ? <PatientRows onOpen={open} /> : <EmptyList />}
      {list.hasNextPage && (
        <ActionButton
          kind="secondary"
          label={t('common.showMore')}
          busy={list.isFetchingNextPage}
          onPress={() => list.fetchNextPage()}
        />
      )}
    </Page>
  );
}
