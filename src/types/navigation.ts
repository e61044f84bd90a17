import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { FieldRoutes } from './routes/field';
import type { FileRoutes } from './routes/files';
import type { MoreRoutes } from './routes/more';
import type { PaymentRoutes } from './routes/payments';
import type { AgendasStackParamList, RecordRoutes } from './routes/records';
import type { WorkflowRoutes } from './routes/workflow';

export type TabParamList = {
  AgendasTab: NavigatorScreenParams<AgendasStackParamList> | undefined;
  Tasks: undefined;
  Documents: undefined;
  Scan: undefined;
  More: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
} & RecordRoutes &
  FileRoutes &
  FieldRoutes &
  WorkflowRoutes &
  PaymentRoutes &
  MoreRoutes;

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  RootScreenProps<'Tabs'>
>;

export type AgendasScreenProps<Name extends keyof AgendasStackParamList> = CompositeScreenProps<
  NativeStackScreenProps<AgendasStackParamList, Name>,
  TabScreenProps<'AgendasTab'>
>;

/* eslint-disable @typescript-eslint/no-namespace, @typescript-eslint/no-empty-object-type -- React Navigation types `useNavigation` from this declaration. */
declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
/* eslint-enable */
