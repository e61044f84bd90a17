import { useTranslation } from 'react-i18next';
import { useUserName } from '../../hooks/useUsers';
import type { Placement, TransferRoute } from '../../utils/transferRules';

interface PlacementLabels {
  formatLocation: (location: string) => string;
  formatHolder: (holderId: string | null) => string;
}

export function usePlacementLabels(): PlacementLabels {
  const { t } = useTranslation('transfers');
  const getUserName = useUserName();
  return {
    formatLocation: location => location || t('noLocation'),
    formatHolder: holderId => (holderId ? getUserName(holderId) : t('noHolder')),
  };
}

/** Returns a function that gives "Warehouse A · Petr Dvořák". */
export function usePlacementText(): (placement: Placement) => string {
  const { formatLocation, formatHolder } = usePlacementLabels();
  return ({ location, holderId }) => `${formatLocation(location)} · ${formatHolder(holderId)}`;
}

/** Wraps before the arrow, and never before a short last word such as the B of "Warehouse B". */
function formatRoute(from: string, to: string): string {
  return `${from} →\u00a0${to.replace(/ (?=\S{1,2}$)/, '\u00a0')}`;
}

/** Returns a function that gives a line like "Warehouse A → Van 3" for each value that changes. */
export function useTransferDescription(): (route: TransferRoute) => string[] {
  const { formatLocation, formatHolder } = usePlacementLabels();
  return ({ fromLocation, toLocation, fromHolderId, toHolderId }) =>
    [
      fromLocation !== toLocation &&
        formatRoute(formatLocation(fromLocation), formatLocation(toLocation)),
      fromHolderId !== toHolderId &&
        formatRoute(formatHolder(fromHolderId), formatHolder(toHolderId)),
    ].filter(line => line !== false);
}
