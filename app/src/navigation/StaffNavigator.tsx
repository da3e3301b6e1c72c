import { RoleStack, RoleTabs, Stack } from './navigators';

function ClinicianTabs() {
  return <RoleTabs></RoleTabs>;
}

function AdminTabs() {
  return <RoleTabs></RoleTabs>;
}

export function StaffNavigator({ role }: { role: 'clinician' | 'admin' }) {
  return (
    <RoleStack>
      <Stack.Screen name="Tabs" component={role === 'admin' ? AdminTabs : ClinicianTabs} />
    </RoleStack>
  );
}
