import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { runBackgroundTask } from '../../fakes/backgroundFetch';
import { databaseStore } from '../../fakes/databaseFaults';
import { deviceStore, setPermissionChoice } from '../../fakes/deviceStore';
import { triggerPullToRefresh } from '../../fakes/FakeRefreshControl';
import { PanelSection, PanelSelect } from './PanelControls';

const CONNECTION_LABELS = { wifi: 'Wi-Fi', cellular: 'Mobile data', offline: 'Offline' };
const PERMISSION_LABELS = { allowed: 'Allowed', ask: 'Not asked yet', denied: 'Denied' };
const DATABASE_LABELS = { working: 'Working', stalled: 'Stalled', failing: 'Failing' };

export function DeviceControls(): ReactElement {
  const { connection, permissions } = useStore(deviceStore);
  const { databaseState } = useStore(databaseStore);
  return (
    <PanelSection title="Device">
      <PanelSelect
        label="Connection"
        value={connection}
        options={CONNECTION_LABELS}
        onChange={value => deviceStore.setState({ connection: value })}
      />
      <PanelSelect
        label="Camera permission"
        value={permissions.camera}
        options={PERMISSION_LABELS}
        onChange={choice => setPermissionChoice('camera', choice)}
      />
      <PanelSelect
        label="Location permission"
        value={permissions.location}
        options={PERMISSION_LABELS}
        onChange={choice => setPermissionChoice('location', choice)}
      />
      <PanelSelect
        label="Database"
        value={databaseState}
        options={DATABASE_LABELS}
        onChange={value => databaseStore.setState({ databaseState: value })}
      />
      <div className="panel-row">
        <button onClick={triggerPullToRefresh}>Pull to refresh</button>
        <button onClick={runBackgroundTask}>Run background sync</button>
        <button onClick={() => location.reload()}>Kill and restart</button>
      </div>
    </PanelSection>
  );
}
