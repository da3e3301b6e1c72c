import { FacilityScreen } from '../screens/staff/FacilityScreen';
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
    </RoleStack>
  );
}
