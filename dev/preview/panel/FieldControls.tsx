import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';
import { fieldStore, type GpsSignal, showLabel } from '../../fakes/fieldStore';
import { PanelSection, PanelSelect } from './PanelControls';

const DEMO_ASSET_BARCODE = '8590000000017';

const GPS_SIGNAL_LABELS: Record<GpsSignal, string> = {
  accurate: 'Accurate to 8 m',
  inaccurate: 'Accurate to 240 m',
  stale: 'Only a 3-hour-old fix',
  disabled: 'Location switched off',
};

export function FieldControls(): ReactElement {
  const { gpsSignal, cameraState } = useStore(fieldStore);
  const [code, setCode] = useState(DEMO_ASSET_BARCODE);
  return (
    <PanelSection title="Scanner and GPS">
      <form
        className="panel-row"
        onSubmit={event => {
          event.preventDefault();
          showLabel(code);
        }}
      >
        <label>
          Barcode or record key
          <input required value={code} onChange={event => setCode(event.target.value)} />
        </label>
        <button>Show to camera</button>
      </form>
      <PanelSelect
        label="Scanner"
        value={cameraState}
        options={{ working: 'Works', broken: 'Fails to start', missing: 'No back camera' }}
        onChange={value => fieldStore.setState({ cameraState: value })}
      />
      <PanelSelect
        label="GPS signal"
        value={gpsSignal}
        options={GPS_SIGNAL_LABELS}
        onChange={value => fieldStore.setState({ gpsSignal: value })}
      />
    </PanelSection>
  );
}
