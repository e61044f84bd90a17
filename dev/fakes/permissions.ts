import type {
  PermissionName,
  PermissionsService,
  PermissionStatus,
} from '../../src/services/permissions';
import { deviceStore, type PermissionChoice, setPermissionChoice } from './deviceStore';

const STATUS_BY_CHOICE: Record<PermissionChoice, PermissionStatus> = {
  allowed: 'granted',
  ask: 'requestable',
  denied: 'blocked',
};

async function getPermissionStatus(name: PermissionName): Promise<PermissionStatus> {
  return STATUS_BY_CHOICE[deviceStore.getState().permissions[name]];
}

export const fakePermissions: PermissionsService = {
  getPermissionStatus,
  async requestPermission(name) {
    if ((await getPermissionStatus(name)) === 'requestable') {
      setPermissionChoice(name, 'allowed');
    }
    return getPermissionStatus(name);
  },
};
