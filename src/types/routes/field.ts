import type { RecordFilter } from '../records';

export type FieldRoutes = {
  /** Without `recordId`, the list of assets starts empty. */
  AssetTransfer: { recordId?: string };
  StoppedTransfer: { changeId: string };
  RecordMap: { recordId: string; fieldKey: string } | { agendaId: string; filter?: RecordFilter };
};
