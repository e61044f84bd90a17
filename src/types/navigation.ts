import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Attachment } from '../api/generated';
import type { FileTarget } from './files';
import type { RecordFilter } from './records';

export type AgendasStackParamList = {
  Agendas: undefined;
  RecordList: { agendaId: string };
};

export type RecordDetailTab = 'details' | 'attachments' | 'history';

export type TabParamList = {
  AgendasTab: NavigatorScreenParams<AgendasStackParamList> | undefined;
  Tasks: undefined;
  Documents: undefined;
  Scan: undefined;
  More: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  RecordDetail: { recordId: string; tab?: RecordDetailTab };
  /** `recordId` names a record or a draft. Without it the form starts a new record, with `barcode` filled in. */
  RecordForm: { agendaId: string; recordId?: string; barcode?: string };
  ConflictResolver: { recordId: string };
  Camera: { target: FileTarget };
  DocumentDetail: { documentId: string };
  /** `attachments` are the files to page through. Without them, the file must be on the phone. */
  FileViewer: { attachmentId: string; attachments?: Attachment[] };
  Storage: undefined;
  /** `recordId` adds that asset to the list. `draftId` reopens a draft as it was left. */
  AssetTransfer: { recordId?: string; draftId?: string };
  StoppedTransfer: { changeId: string };
  RecordMap: { recordId: string; fieldKey: string } | { agendaId: string; filter?: RecordFilter };
  TaskDetail: { taskId: string };
  Payment: { recordId: string; paymentId?: string };
  SyncStatus: undefined;
  Profile: undefined;
  Diagnostics: undefined;
};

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
