import { AuditScreen } from '../screens/staff/AuditScreen';
import { FacilityScreen } from '../screens/staff/FacilityScreen';
import { PrivacyNoticeScreen } from '../screens/staff/PrivacyNoticeScreen';
import { RoleStack, RoleTabs, Stack, Tab } from './navigators';

function AdminTabs() {
  return (
    <RoleTabs>
      <Tab.Screen name="Facility" component={FacilityScreen} />
    </RoleTabs>
  );
}

export function AdminNavigator() {
  return (
    <RoleStack>
      <Stack.Screen name="Tabs" component={AdminTabs} />
      <Stack.Screen name="PrivacyNotice" component={PrivacyNoticeScreen} />
      <Stack.Screen name="Audit" component={AuditScreen} />
    </RoleStack>
  );
}
