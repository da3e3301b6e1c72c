import type { TaskType } from '@ms-monitoring/core/tasks';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParams = {
  Home: undefined;
  History: undefined;

  Patients: undefined;
  Facility: undefined;

  Profile: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Task: { taskType: TaskType };
  Join: { code?: string } | undefined;

  NoTests: undefined;
  Report: undefined;
  Question: undefined;
  OwnReports: undefined;

  Patient: { id: string };
  PrivacyNotice: undefined;
  Audit: undefined;

  MyData: undefined;
  Keep: undefined;
  Consent: undefined;
  Removal: undefined;
  Deletion: undefined;

  Reminders: undefined;

  Details: undefined;
  Address: undefined;
  Devices: undefined;
  Passkeys: undefined;
  Help: undefined;
  About: undefined;
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

export type TabProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  ScreenProps<'Tabs'>
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}
