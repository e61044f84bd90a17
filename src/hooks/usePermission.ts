import { useEffect, useState } from 'react';
import { useServices } from '../context/RuntimeContext';
import type { PermissionName, PermissionStatus } from '../services/permissions';
import { useIsScreenVisible } from './useIsScreenVisible';

interface Permission {
  /** Undefined until the first check completes. */
  status: PermissionStatus | undefined;
  requestPermission: () => Promise<PermissionStatus>;
}

/** Checks the permission again whenever the screen becomes visible, as after a visit to Settings. */
export function usePermission(name: PermissionName): Permission {
  const { permissions } = useServices();
  const isScreenVisible = useIsScreenVisible();
  const [status, setStatus] = useState<PermissionStatus>();

  useEffect(() => {
    if (!isScreenVisible) {
      return;
    }
    void permissions.getPermissionStatus(name).then(reportedStatus =>
      // An Android check reports a blocked permission as requestable. Only a request can tell.
      setStatus(previousStatus =>
        previousStatus === 'blocked' && reportedStatus === 'requestable'
          ? previousStatus
          : reportedStatus,
      ),
    );
  }, [isScreenVisible, name, permissions]);

  async function requestPermission(): Promise<PermissionStatus> {
    const result = await permissions.requestPermission(name);
    setStatus(result);
    return result;
  }

  return { status, requestPermission };
}
