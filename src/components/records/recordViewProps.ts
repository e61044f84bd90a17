import type { Agenda } from '../../api/generated';
import type { RecordWithTitles } from '../../types/records';

/** Props of the parts that make up a record's screen. */
export interface RecordViewProps {
  record: RecordWithTitles;
  agenda: Agenda;
}
