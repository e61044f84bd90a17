import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Agenda, FieldDef } from '../api/generated';
import { getRecordFields } from '../utils/recordFields';

/** Returns the title, the status and the fields of `agenda`, or an empty list without an agenda. */
export function useRecordFields(agenda: Agenda | null | undefined): FieldDef[] {
  const { t } = useTranslation('records');
  return useMemo(
    () => (agenda ? getRecordFields(agenda, { title: t('title'), status: t('status') }) : []),
    [agenda, t],
  );
}
