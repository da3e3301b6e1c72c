import { zodResolver } from '@hookform/resolvers/zod';
import {
  NOTICE_PARTS,
  noticeFormSchema,
  type NoticeForm,
  type PrivacyNotice,
} from '@ms-monitoring/core/api/privacyNotice';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/common/ActionButton';
import { AppText } from '../../components/common/AppText';
import { FailureText } from '../../components/common/FailureText';
import { Notice } from '../../components/common/Notice';
import { notify } from '../../components/common/notify';
import { Page } from '../../components/common/Page';
import { ProblemText } from '../../components/common/ProblemText';
import { LoadFailure, LoadingCards } from '../../components/common/States';
import { NoticeField } from '../../components/facility/NoticeField';
import { NoticeText, versionFacts } from '../../components/privacy/NoticeText';
import { useAuth } from '../../contexts/AuthContext';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { noticeQuery, usePrivacyNotice } from '../../hooks/usePrivacyNotice';
import type { ScreenProps } from '../../navigation/routes';
import { api, isApiError } from '../../services/api';

function formOf(notice: PrivacyNotice | null): NoticeForm {
  const { controller = '', contact = '', retention = '', text = '' } = notice ?? {};
  return { controller, contact, retention, text };
}

function Editor({ atStart, onBack }: { atStart: PrivacyNotice | null; onBack: () => void }) {
  const { t } = useTranslation();
  const client = useQueryClient();
  const query = noticeQuery(useAuth().account?.user.facilityId);
  // Only a version that has been on screen may be replaced.
  const [seen, setSeen] = useState({ notice: atStart, isAnothers: false });
  const { control, handleSubmit, reset, formState } = useForm({
    resolver: zodResolver(noticeFormSchema),
    defaultValues: formOf(atStart),
  });
  const leaveQuestion = useLeaveGuard(formState.isDirty);
  const publish = useMutation({
    mutationFn: (typed: NoticeForm) =>
      api('publishPrivacyNotice', { body: { ...typed, replaces: seen.notice?.version ?? 0 } }),
    onSuccess(notice) {
      setSeen({ notice, isAnothers: false });
      reset(formOf(notice));
      client.setQueryData(query.queryKey, { notice, agreedVersion: null });
      notify(t('privacyNotice.edit.published', { version: notice.version }));
    },
    async onError(error) {
      const latest = isApiError(error, 'editConflict') && (await client.fetchQuery(query).catch(() => undefined));
      if (latest) setSeen({ notice: latest.notice, isAnothers: true });
    },
  });

  const footer = (
    <>
      {seen.isAnothers && isApiError(publish.error, 'editConflict') ? (
        <ProblemText>{t('privacyNotice.edit.clashTitle')}</ProblemText>
      ) : (
        <FailureText error={publish.error} />
      )}
      <ActionButton
        label={t('privacyNotice.edit.publish')}
        busy={publish.isPending}
        onPress={handleSubmit((typed) => publish.mutate(typed))}
      />
    </>
  );
  return (
    <Page title={t('privacyNotice.title')} onBack={onBack} footer={footer}>
      {seen.isAnothers && seen.notice ? (
        <>
          <Notice tone="bad" message={t('privacyNotice.edit.clash')} />
          <NoticeText notice={seen.notice} />
        </>
      ) : (
        <AppText variant="strong">
          {seen.notice ? t('privacyNotice.version', versionFacts(seen.notice)) : t('privacyNotice.edit.missing')}
        </AppText>
      )}
      <AppText tone="muted">{t('privacyNotice.edit.intro')}</AppText>
      {NOTICE_PARTS.map((part) => (
        <NoticeField key={part} control={control} part={part} />
      ))}
      {leaveQuestion}
    </Page>
  );
}

export function PrivacyNoticeScreen({ navigation }: ScreenProps<'PrivacyNotice'>) {
  const { t } = useTranslation();
  const { data, error, isFetchedAfterMount, refetch } = usePrivacyNotice(useAuth().account?.user.facilityId);
  if (data && isFetchedAfterMount) return <Editor atStart={data.notice} onBack={navigation.goBack} />;
  return (
    <Page title={t('privacyNotice.title')} onBack={navigation.goBack}>
      {error ? <LoadFailure error={error} onRetry={refetch} /> : <LoadingCards />}
    </Page>
  );
}
