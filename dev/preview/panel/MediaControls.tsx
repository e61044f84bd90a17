import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { cameraStore, type CameraSubject } from '../../fakes/media/cameraStore';
import { PanelSection, PanelSelect } from './PanelControls';

const SUBJECT_LABELS: Record<CameraSubject, string> = {
  heatPump: 'Heat pump',
  gauge: 'Pressure gauge',
  ratingPlate: 'Rating plate',
  broken: 'Camera fails to start',
};

export function MediaControls(): ReactElement {
  const { subject } = useStore(cameraStore);
  return (
    <PanelSection title="Camera">
      <PanelSelect
        label="Photo subject"
        value={subject}
        options={SUBJECT_LABELS}
        onChange={value => cameraStore.setState({ subject: value })}
      />
    </PanelSection>
  );
}
