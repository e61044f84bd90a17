import type { TFunction } from 'i18next';
import type { PendingChange } from '../../types/changes';
import { isFileMissing } from '../../utils/isFileMissing';

type Translate = TFunction<['sync', 'common']>;

const TRANSLATED_CODES = [
  'action_not_available',
  'asset_moved',
  'checked_out',
  'dependency_removed',
  'file_missing',
  'hash_mismatch',
  'not_checked_out',
  'not_found',
  'payment_in_progress',
  'target_not_eligible',
  'target_unchanged',
  'task_already_acted',
  'task_withdrawn',
  'too_large',
  'validation_failed',
  'version_conflict',
] as const;

export function getStopReason({ state, error, attempts }: PendingChange, t: Translate): string {
  if (state === 'failed') {
    return error?.code === 'timeout'
      ? t('reasons.timeout', { attempts })
      : t('reasons.server_error', { attempts });
  }
  if (error?.status === 403) {
    return `${t('common:errors.noRights')}.`;
  }
  return t(`reasons.${TRANSLATED_CODES.find(code => code === error?.code) ?? 'unknown'}`);
}

/** Says why `change` stopped, and what that means for the user's work. */
export function explainStoppedChange(change: PendingChange, t: Translate): string {
  if (change.state === 'conflict') {
    return t('conflictMessage');
  }
  const reason = getStopReason(change, t);
  if (isFileMissing(change)) {
    return reason;
  }
  return `${reason} ${change.state === 'undone' ? t('outcomes.undone') : t('outcomes.kept')}`;
}
