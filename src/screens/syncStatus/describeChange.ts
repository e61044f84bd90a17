import type { TFunction } from 'i18next';
import type { Attachment } from '../../api/generated';
import type { UserInput } from '../../components/sync/userInput';
import type { IconName } from '../../components/ui';
import type { Tone } from '../../theme';
import type { ChangeKindName, PendingChange, RecordPatch } from '../../types/changes';

interface ChangeDescription {
  icon: IconName;
  tone: Tone;
  /** The record, document or file. */
  name: string;
  /** The kind of change together with `name`, such as "Edit of Pump 7". */
  title: string;
  summary: string;
}

const KIND_ICONS: Record<ChangeKindName, Pick<ChangeDescription, 'icon' | 'tone'>> = {
  createRecord: { icon: 'add-circle-outline', tone: 'green' },
  updateRecord: { icon: 'create-outline', tone: 'blue' },
  deleteRecord: { icon: 'trash-outline', tone: 'gray' },
  agendaAction: { icon: 'flash-outline', tone: 'amber' },
  taskAction: { icon: 'checkmark-circle-outline', tone: 'green' },
  transfer: { icon: 'swap-horizontal-outline', tone: 'cyan' },
  upload: { icon: 'attach-outline', tone: 'violet' },
  createDocument: { icon: 'document-text-outline', tone: 'blue' },
  checkIn: { icon: 'layers-outline', tone: 'blue' },
};

function countPatchFields({ values = {}, ...ownFields }: RecordPatch): number {
  return Object.keys(values).length + Object.keys(ownFields).length;
}

function summarizeChange(change: PendingChange, t: TFunction<'sync'>): string {
  switch (change.kind) {
    case 'updateRecord':
      return t('summaries.updateRecord', { count: countPatchFields(change.payload) });
    case 'agendaAction':
      return change.payload.label;
    case 'taskAction':
      return t(`summaries.task.${change.payload.state}`, { step: change.payload.step });
    case 'transfer':
      return change.payload.toLocation === change.payload.fromLocation
        ? t('summaries.holderChange')
        : t('summaries.transfer', { location: change.payload.toLocation });
    case 'upload':
      return t(`summaries.upload.${change.payload.parentType}`, { title: change.title });
    default:
      return t(`summaries.${change.kind}`);
  }
}

export function describeChange(change: PendingChange, t: TFunction<'sync'>): ChangeDescription {
  const name = change.kind === 'upload' ? change.payload.fileName : change.title;
  const isImage = change.kind === 'upload' && change.payload.mime.startsWith('image/');
  const { icon, tone } = KIND_ICONS[change.kind];
  return {
    icon: isImage ? 'image-outline' : icon,
    tone,
    name,
    title: t(`titles.${change.kind}`, { name }),
    summary: summarizeChange(change, t),
  };
}

export function getChangeAttachment(change: PendingChange): Attachment | null {
  if (change.kind === 'upload') {
    return change.payload;
  }
  return change.kind === 'createDocument' || change.kind === 'checkIn'
    ? change.payload.attachment
    : null;
}

export function getChangeInput(change: PendingChange): UserInput {
  switch (change.kind) {
    case 'createRecord':
    case 'updateRecord':
      return change.payload;
    case 'agendaAction':
      return { status: change.payload.toStatus };
    case 'taskAction':
      return { comment: change.payload.comment };
    case 'transfer': {
      const { toLocation, toHolderId, date, note } = change.payload;
      return { values: { location: toLocation, holderId: toHolderId }, date, note };
    }
    default:
      return { caption: getChangeAttachment(change)?.caption };
  }
}
