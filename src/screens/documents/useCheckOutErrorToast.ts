import { useTranslation } from 'react-i18next';
import { hasStatus, TransportError } from '../../api/errors';
import { useToast } from '../../components/ui';

export function useCheckOutErrorToast(): (error: Error) => void {
  const { t } = useTranslation(['documents', 'common']);
  const showToast = useToast();

  function describeError(error: Error): string {
    if (hasStatus(error, 409)) {
      return t('checkOut.takenByOther');
    }
    if (hasStatus(error, 403)) {
      return t('common:errors.noRights');
    }
    return t(
      error instanceof TransportError ? 'common:errors.unreachable' : 'common:errors.unexpected',
    );
  }

  return error => showToast(describeError(error), 'error');
}
