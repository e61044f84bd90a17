import type { Agenda, AssetTransfer, BusinessRecord, FieldDef, User } from '../api/generated';
import { validateFieldValue } from './fieldValidation';

export const MAX_LOCATION_LENGTH = 500;
export const MAX_NOTE_LENGTH = 1000;

/** Where an asset is and who has it. An empty `location` means none. */
export interface Placement {
  location: string;
  holderId: string | null;
}

/** An omitted member, or a blank `location`, keeps each asset's current value. */
export type TransferTarget = Partial<Placement>;

export interface TransferDetails {
  target: TransferTarget;
  /** YYYY-MM-DD. */
  date: string;
  note: string;
}

export type TransferRoute = Pick<
  AssetTransfer,
  'fromLocation' | 'toLocation' | 'fromHolderId' | 'toHolderId'
>;

export type TransferProblem =
  'notAnAsset' | 'noRights' | 'alreadyThere' | 'invalidLocation' | 'holderRequired';

export function canTransferAssets(agenda: Agenda, user: User): boolean {
  return agenda.isAsset && user.rights.includes(`agenda:${agenda.id}:transfer`);
}

export function getPlacement({ values }: Pick<BusinessRecord, 'values'>): Placement {
  return {
    location: typeof values.location === 'string' ? values.location : '',
    holderId: typeof values.holderId === 'string' ? values.holderId : null,
  };
}

export function isTargetEmpty({ location, holderId }: TransferTarget): boolean {
  return !location?.trim() && holderId === undefined;
}

/** Returns only what `route` changes, so that repeating it keeps a colleague's other change. */
export function getTransferTarget(route: TransferRoute): TransferTarget {
  return {
    location: route.toLocation === route.fromLocation ? undefined : route.toLocation,
    holderId: route.toHolderId === route.fromHolderId ? undefined : route.toHolderId,
  };
}

export function buildTransferRoute(current: Placement, target: TransferTarget): TransferRoute {
  const location = target.location?.trim() ?? '';
  // A typed location that differs only in letter case is the same one.
  const keepsLocation =
    location === '' || location.toLowerCase() === current.location.toLowerCase();
  return {
    fromLocation: current.location,
    toLocation: keepsLocation ? current.location : location,
    fromHolderId: current.holderId,
    toHolderId: target.holderId === undefined ? current.holderId : target.holderId,
  };
}

/** Returns why the server would refuse `route`, or null when it would accept it. */
export function findTransferProblem(
  route: TransferRoute,
  agenda: Agenda,
  user: User,
): TransferProblem | null {
  if (!canTransferAssets(agenda, user)) {
    return agenda.isAsset ? 'noRights' : 'notAnAsset';
  }
  const target = getTransferTarget(route);
  if (isTargetEmpty(target)) {
    return 'alreadyThere';
  }
  if (isInvalidValue(agenda, 'location', target.location)) {
    return 'invalidLocation';
  }
  return isInvalidValue(agenda, 'holderId', target.holderId) ? 'holderRequired' : null;
}

/** Returns the locations that `agendas` offer, or null when one of them takes free text. */
export function listLocationOptions(agendas: Agenda[]): string[] | null {
  const fields = agendas.map(agenda => findField(agenda, 'location'));
  return fields.every(field => field?.type === 'choice')
    ? [...new Set(fields.flatMap(field => field?.options ?? []))]
    : null;
}

function findField(agenda: Agenda, key: keyof Placement): FieldDef | undefined {
  return agenda.fieldDefs.find(field => field.key === key);
}

function isInvalidValue(agenda: Agenda, key: keyof Placement, value: unknown): boolean {
  const field = findField(agenda, key);
  return value !== undefined && field !== undefined && validateFieldValue(field, value) !== null;
}
