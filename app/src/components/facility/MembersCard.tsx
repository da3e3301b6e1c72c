import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { FACILITY_KEY } from '../../hooks/useFacilityChange';
import { usePolling } from '../../hooks/usePolling';
import { useSearch } from '../../hooks/useSearch';
import { api } from '../../services/api';
import { ActionButton } from '../common/ActionButton';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { LoadFailure, LoadingCards } from '../common/States';
import { TextField } from '../common/TextField';
import { EntryRow } from './EntryRow';

export function MembersCard() {
  const { t } = useTranslation();
  const { field, query } = useSearch();
  const list = useInfiniteQuery({
    queryKey: [FACILITY_KEY, 'members', query],
    queryFn: ({ pageParam }) => api('listMembers', { query: { query, after: pageParam } }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ next }) => next,
    placeholderData: keepPreviousData,
    ...usePolling(),
  });
  const members = list.data?.pages.flatMap((page) => page.patients);

  return (
    <Card title={t('facility.patients')}>
      <TextField {...field} />
      {list.isPending && <LoadingCards count={2} height={56} />}
      {list.isError && <LoadFailure error={list.error} onRetry={list.refetch} />}
      {members?.length === 0 && <AppText>{query ? t('clinic.noMatchTitle') : t('facility.noPatients')}</AppText>}
      {members?.map(({ id, displayName, reference }) => (
        <EntryRow
          key={id}
          name={displayName}
          notes={[t('clinic.reference', { reference })]}
          question={{
            title: t('facility.unlinkTitle', { name: displayName }),
            message: t('facility.unlinkMessage'),
            confirmLabel: t('facility.unlink'),
          }}
          onRemove={() => api('unlinkPatient', { params: { id } })}
        />
      ))}
      {list.hasNextPage && (
        <ActionButton
          kind="secondary"
          label={t('common.showMore')}
          busy={list.isFetchingNextPage}
          onPress={() => list.fetchNextPage()}
        />
      )}
    </Card>
  );
}
