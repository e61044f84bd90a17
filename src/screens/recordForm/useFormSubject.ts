import type { UseQueryResult } from '@tanstack/react-query';
import { useId } from 'react';

import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import type { RecordDraft } from '../../hooks/useRecordDrafts';
import { getAgenda } from '../../repositories/agendas';
import type { Draft } from '../../repositories/drafts';
import { getEntityChanges } from '../../repositories/pendingChanges';
import { getRecord } from '../../repositories/records';
import type { RootStackParamList } from '../../types/navigation';
import { findRefusedEdit } from '../../utils/refusedEdits';
import type { FormSubject } from './formDefinition';

/** Reads the subject once. The data is null when there is neither a record nor a draft to edit. */
export function useFormSubject(
  params: RootStackParamList['RecordForm'],
  recordId: string,
  draft: Draft<RecordDraft> | null | undefined,
): UseQueryResult<FormSubject | null> {
  return useDatabaseQuery({
    queryKey: ['formSubject', useId()],
    tables: [],
    enabled: draft !== undefined,
    async read(database) {
      const agenda = await getAgenda(database, params.agendaId);
      const record = await getRecord(database, recordId);
      if (!agenda || (params.recordId !== undefined && !record && !draft)) {
        return null;
      }
      const baseRecord = draft?.content.baseRecord ?? record;
      return {
        recordId,
        agenda,
        baseRecord,
        refusedEdit: findRefusedEdit(await getEntityChanges(database, [recordId])),
        isRecordRemoved: baseRecord !== null && record === null,
        barcode: draft?.content.barcode ?? params.barcode,
      };
    },
  });
}
