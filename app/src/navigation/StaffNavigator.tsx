import { FacilityScreen } from '../screens/staff/FacilityScreen';
import { PatientsScreen } from '../screens/staff/PatientsScreen';
import { RoleStack, RoleTabs, Stack, Tab } from './navigators';

function ClinicianTabs() {
  return (
    <RoleTabs>
      <Tab.Screen name="Patients" component={PatientsScreen} />
    </RoleTabs>
  );
}

function AdminTabs() {
  return (
    <RoleTabs>
      <Tab.Screen name="Facility" component={FacilityScreen} />
    </RoleTabs>
  );
}

export function StaffNavigator({ role }: { role: 'clinician' | 'admin' }) {
  return (
    <RoleStack>
      <Stack.Screen name="Tabs" component={role === 'admin' ? AdminTabs : ClinicianTabs} />
    </RoleStack>
  );
}
