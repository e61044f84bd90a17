import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { deviceStore } from '../../fakes/deviceStore';
import { PanelSection } from './PanelControls';

export function DeviceLog(): ReactElement {
  const log = useStore(deviceStore, state => state.log);
  return (
    <PanelSection title="Device log">
      {log.length === 0 && <p>Opened links and shared content appear here.</p>}
      <ul className="panel-list">
        {log.map((entry, index) => (
          <li key={index}>{entry}</li>
        ))}
      </ul>
    </PanelSection>
  );
}
