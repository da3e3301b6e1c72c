import { PatientProvider } from '../contexts/PatientProvider';
import { useReminderPlan, useReminderTaps } from '../hooks/useReminders';
import { ConsentTextScreen } from '../screens/account/ConsentTextScreen';
import { JoinScreen } from '../screens/account/JoinScreen';
import { HistoryScreen } from '../screens/history/HistoryScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { NoTestsScreen } from '../screens/home/NoTestsScreen';
import { TaskScreen } from '../screens/home/TaskScreen';
import { DeletionScreen } from '../screens/profile/DeletionScreen';
import { HelpScreen } from '../screens/profile/HelpScreen';
import { KeepScreen } from '../screens/profile/KeepScreen';
import { MyDataScreen } from '../screens/profile/MyDataScreen';
import { RemindersScreen } from '../screens/profile/RemindersScreen';
import { RemovalScreen } from '../screens/profile/RemovalScreen';
import { OwnReportsScreen } from '../screens/reports/OwnReportsScreen';
import { QuestionScreen } from '../screens/reports/QuestionScreen';
import { ReportScreen } from '../screens/reports/ReportScreen';
import { useAskForLastingStorage } from '../services/webApp/storage';
import { LoadingPage, RoleStack, RoleTabs, Stack, Tab } from './navigators';

function PatientTabs() {
  return (
    <RoleTabs>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="History" component={HistoryScreen} />
    </RoleTabs>
  );
}

function PatientStack() {
  useReminderPlan();
  useReminderTaps();
  useAskForLastingStorage();
  return (
    <RoleStack>
      <Stack.Screen name="Tabs" component={PatientTabs} />
      <Stack.Screen name="Task" component={TaskScreen} options={{ gestureEnabled: false }} />
      <Stack.Screen name="NoTests" component={NoTestsScreen} />
      <Stack.Screen name="Report" component={ReportScreen} />
      <Stack.Screen name="Question" component={QuestionScreen} />
      <Stack.Screen name="OwnReports" component={OwnReportsScreen} />
      <Stack.Screen name="Join" component={JoinScreen} />
      <Stack.Screen name="Reminders" component={RemindersScreen} />
      <Stack.Screen name="MyData" component={MyDataScreen} />
      <Stack.Screen name="Keep" component={KeepScreen} />
      <Stack.Screen name="Consent" component={ConsentTextScreen} />
      <Stack.Screen name="Removal" component={RemovalScreen} />
      <Stack.Screen name="Deletion" component={DeletionScreen} />
      <Stack.Screen name="Help" component={HelpScreen} />
    </RoleStack>
  );
}

export function PatientNavigator() {
  return (
    <PatientProvider fallback={<LoadingPage />}>
      <PatientStack />
    </PatientProvider>
  );
}
