export type AgendasStackParamList = {
  Agendas: undefined;
  RecordList: { agendaId: string };
};

export type RecordDetailTab = 'details' | 'attachments' | 'history';

export type RecordRoutes = {
  RecordDetail: { recordId: string; tab?: RecordDetailTab };
  /** `recordId` names a record or a draft. Without it the form starts a new record, with `barcode` filled in. */
  RecordForm: { agendaId: string; recordId?: string; barcode?: string };
  ConflictResolver: { recordId: string };
};
