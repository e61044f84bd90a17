import { Platform } from 'react-native';
import {
  checkMultiple,
  type Permission,
  PERMISSIONS,
  type PermissionStatus as NativePermissionStatus,
  requestMultiple,
  RESULTS,
} from 'react-native-permissions';
import type { PermissionName, PermissionsService, PermissionStatus } from '../permissions';

const IOS_PERMISSIONS: Record<PermissionName, Permission[]> = {
  camera: [PERMISSIONS.IOS.CAMERA],
  location: [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE],
};

const ANDROID_PERMISSIONS: Record<PermissionName, Permission[]> = {
  camera: [PERMISSIONS.ANDROID.CAMERA],
  // Android 12 requires both in one request, and the user may grant only the coarse one.
  location: [PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION, PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION],
};

function getNativePermissions(name: PermissionName): Permission[] {
  return Platform.OS === 'ios' ? IOS_PERMISSIONS[name] : ANDROID_PERMISSIONS[name];
}

function toPermissionStatus(results: Record<string, NativePermissionStatus>): PermissionStatus {
  const statuses = Object.values(results);
  if (statuses.includes(RESULTS.GRANTED)) {
    return 'granted';
  }
  return statuses.includes(RESULTS.DENIED) ? 'requestable' : 'blocked';
}

export const nativePermissions: PermissionsService = {
  getPermissionStatus: async name =>
    toPermissionStatus(await checkMultiple(getNativePermissions(name))),
  requestPermission: async name =>
    toPermissionStatus(await requestMultiple(getNativePermissions(name))),
};
