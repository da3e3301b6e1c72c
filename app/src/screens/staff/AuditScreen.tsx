import { useInfiniteQuery, useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/common/ActionButton';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { FailureText } from '../../components/common/FailureText';
import { IconButton } from '../../components/common/IconButton';
import { Row } from '../../components/common/Layout';
import { Page } from '../../components/common/Page';
import { useCellStyle } from '../../components/common/Stat';
import { EmptyState, LoadFailure, LoadingCards } from '../../components/common/States';
import { AuditRows } from '../../components/facility/AuditRows';
import { useAuth } from '../../contexts/AuthContext';
import type { ScreenProps } from '../../navigation/routes';
import { api } from '../../services/api';
import { shareFile } from '../../services/device/files';

const TABLE_WIDTH = 1200;

export function AuditScreen({ navigation }: ScreenProps<'Audit'>) {
  const { t } = useTranslation();
  const zone = useAuth().account?.facility?.timezone ?? 'UTC';
  const log = useInfiniteQuery({
    queryKey: ['audit'],
    queryFn: ({ pageParam }) => api('listAudit', { query: { after: pageParam } }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ next }) => next,
    gcTime: 0,
  });
  const download = useMutation({
    mutationFn: async () =>
      shareFile({ name: 'audit-log.csv', mimeType: 'text/csv', text: await api('downloadAudit') }),
    onSettled: () => void log.refetch(),
  });
  const entries = log.data?.pages.flatMap((page) => page.entries) ?? [];

  return (
    <Page
      title={t('audit.title')}
      onBack={navigation.goBack}
      action={<IconButton icon="refresh" label={t('clinic.refresh')} onPress={() => log.refetch()} />}
      maxWidth={TABLE_WIDTH}
    >
      <Row wrap>
        <ActionButton
          kind="secondary"
          icon="download-outline"
          label={t('audit.download')}
          busy={download.isPending}
          onPress={() => download.mutate()}
        />
        <AppText tone="muted" style={useCellStyle(200)}>
          {t('audit.downloadHint')}
        </AppText>
      </Row>
      <FailureText error={download.error ?? (log.isRefetchError && log.error)} />
      {log.isPending && <LoadingCards />}
      {log.isLoadingError && <LoadFailure error={log.error} onRetry={log.refetch} />}
      {log.isSuccess && entries.length === 0 && <EmptyState icon="list-outline" title={t('audit.empty')} />}
      {entries.length > 0 && (
        <Card>
          <AppText tone="muted">{t('audit.intro', { zone })}</AppText>
          <AuditRows entries={entries} timeZone={zone} />
        </Card>
      )}
      <FailureText error={log.isFetchNextPageError && log.error} />
      {log.hasNextPage && (
        <ActionButton
          kind="secondary"
          label={t('common.showMore')}
          busy={log.isFetchingNextPage}
          onPress={() => log.fetchNextPage()}
        />
      )}
    </Page>
  );
}
