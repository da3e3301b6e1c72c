import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Page } from '../../components/common/Page';
import { LoadFailure, LoadingCards } from '../../components/common/States';
import { CodesCard } from '../../components/facility/CodesCard';
import { MembersCard } from '../../components/facility/MembersCard';
import { NumbersCard } from '../../components/facility/NumbersCard';
import { OversightRows } from '../../components/facility/OversightRows';
import { PasskeyRuleCard } from '../../components/facility/PasskeyRuleCard';
import { StaffCard } from '../../components/facility/StaffCard';
import { FACILITY_KEY } from '../../hooks/useFacilityChange';
import { usePolling } from '../../hooks/usePolling';
import { api } from '../../services/api';

export function FacilityScreen() {
  const { t } = useTranslation();
  const client = useQueryClient();
  const { data, error, isPending, refetch } = useQuery({
    queryKey: [FACILITY_KEY],
    queryFn: () => api('getFacility'),
    ...usePolling(),
  });
  return (
    <Page
      title={data?.facility.name ?? t('tabs.Facility')}
      onRefresh={() => client.invalidateQueries({ queryKey: [FACILITY_KEY] })}
    >
      {isPending && <LoadingCards height={160} />}
      {error && <LoadFailure error={error} onRetry={refetch} />}
      {data && (
        <>
          <CodesCard codes={data.codes.filter(({ role }) => role === 'patient')} />
          <StaffCard staff={data.staff} invitations={data.codes.filter(({ role }) => role !== 'patient')} />
          <PasskeyRuleCard />
          <NumbersCard phone={data.facility.phone} emergencyPhone={data.facility.emergencyPhone} />
          <OversightRows facilityId={data.facility.id} />
          <MembersCard />
        </>
      )}
    </Page>
  );
}
