import type { EnrolmentCode } from '@ms-monitoring/core/api/facility';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useAuth } from '../../contexts/AuthContext';
import { loadScript } from '../../utils/script';
import { FailureText } from '../common/FailureText';
import { ProblemText } from '../common/ProblemText';

/** Render `sheet`: once opened, it is the sheet or the reason that there is none. */
export function useJoinSheet(findCode: () => Promise<EnrolmentCode | null>) {
  const { t } = useTranslation();
  const facility = useAuth().account?.facility;
  const opening = useMutation({ mutationFn: () => Promise.all([findCode(), loadScript(() => import('./JoinSheet'))]) });
  const [code, parts] = opening.data ?? [];
  return {
    open: () => opening.mutate(),
    sheet: (
      <>
        <FailureText error={opening.error} />
        {code === null && <ProblemText>{t('joinSheet.noCode')}</ProblemText>}
        {code && parts && facility && <parts.JoinSheet code={code} facility={facility} onClose={opening.reset} />}
      </>
    ),
  };
}
