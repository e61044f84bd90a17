import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { deviceStore } from '../../fakes/deviceStore';
import { PanelSection, PanelSelect } from './PanelControls';

export function DisplayControls(): ReactElement {
  const state = useStore(deviceStore);
  return (
    <PanelSection title="Display">
      <PanelSelect
        label="System language"
        value={state.language}
        options={{ en: 'English', cs: 'Czech' }}
        onChange={language => deviceStore.setState({ language })}
      />
      <PanelSelect
        label="Screen width"
        value={state.screenWidth}
        options={{ '320': 'Small (320)', '390': 'Medium (390)', '430': 'Large (430)' }}
        onChange={screenWidth => deviceStore.setState({ screenWidth })}
      />
      <PanelSelect
        label="Text size"
        value={state.textSize}
        options={{ '100%': 'Default', '135%': 'Large' }}
        onChange={textSize => deviceStore.setState({ textSize })}
      />
    </PanelSection>
  );
}
