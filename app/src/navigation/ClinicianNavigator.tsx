import { useAuth } from '../contexts/AuthContext';
import { DeskProvider } from '../contexts/DeskContext';
import { PatientScreen } from '../screens/staff/PatientScreen';
import { PatientsScreen } from '../screens/staff/PatientsScreen';
import { LoadingPage, RoleStack, RoleTabs, Stack, Tab } from './navigators';

function ClinicianTabs() {
  return (
    <RoleTabs>
      <Tab.Screen name="Patients" component={PatientsScreen} />
    </RoleTabs>
  );
}

export function ClinicianNavigator() {
  const { account } = useAuth();
  if (!account?.facility) return <LoadingPage />;
  return (
    <DeskProvider clinicianId={account.user.id} facility={account.facility}>
      <RoleStack>
        <Stack.Screen name="Tabs" component={ClinicianTabs} />
        <Stack.Screen name="Patient" component={PatientScreen} />
      </RoleStack>
    </DeskProvider>
  );
}
