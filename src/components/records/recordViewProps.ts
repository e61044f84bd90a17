import type { Agenda } from '../../api/generated';
import type { ListedRecordWithTitles, RecordWithTitles } from '../../types/records';

/** Props of the parts that make up a record's screen. */
export interface RecordViewProps {
  record: RecordWithTitles;
  agenda: Agenda;
}

/** Props of the parts that make up a record's row in a list. */
export interface ListedRecordProps {
  record: ListedRecordWithTitles;
  agenda: Agenda;
}
