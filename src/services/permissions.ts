export type PermissionName = 'camera' | 'location';

/** `requestable`: the system dialog can be shown. `blocked`: only the system settings can grant it. */
export type PermissionStatus = 'granted' | 'requestable' | 'blocked';

export interface PermissionsService {
  /** Android reports `blocked` only from `requestPermission`. */
  getPermissionStatus(name: PermissionName): Promise<PermissionStatus>;
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
}
