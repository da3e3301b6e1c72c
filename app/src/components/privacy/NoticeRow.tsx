import type { Facility } from '@ms-monitoring/core/api/account';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePrivacyNotice } from '../../hooks/usePrivacyNotice';
import { DialButton } from '../common/DialButton';
import { MenuRow } from '../common/MenuRow';
import { Notice } from '../common/Notice';
import { EmptyState, LoadFailure, LoadingCards } from '../common/States';
import { Sheet } from '../history/Sheet';
import { NoticeText } from './NoticeText';

/** It opens a sheet and not a screen, so that the choices on a consent screen stay as they were. */
export function NoticeRow({ facility }: { facility: Facility | null }) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const { data, error, isPending, refetch } = usePrivacyNotice(facility?.id);
  const { notice, agreedVersion = null } = data ?? {};
  const title = t('privacyNotice.title');

  return (
    <>
      <MenuRow
        icon="reader-outline"
        label={title}
        hint={t(notice === null ? 'privacyNotice.noneHint' : 'privacyNotice.hint')}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet title={title} onBack={() => setOpen(false)}>
          {isPending && <LoadingCards />}
          {error && !data && <LoadFailure error={error} onRetry={refetch} />}
          {notice && agreedVersion !== null && agreedVersion < notice.version && (
            <Notice message={t('privacyNotice.agreedEarlier', { version: agreedVersion })} />
          )}
          {notice && <NoticeText notice={notice} />}
          {notice === null && (
            <EmptyState
              icon="reader-outline"
              title={t('privacyNotice.noneTitle')}
              message={t(facility ? 'privacyNotice.none' : 'privacyNotice.noFacility')}
            >
              {facility && (
                <DialButton
                  kind="secondary"
                  number={facility.phone}
                  label={t('privacyNotice.call', { number: facility.phone })}
                />
              )}
            </EmptyState>
          )}
        </Sheet>
      )}
    </>
  );
}
