import type { CSSProperties, ReactElement, ReactNode } from 'react';
import { useStore } from 'zustand';
import { deviceStore } from '../fakes/deviceStore';
import { DevicePanel } from './panel/DevicePanel';

export function Preview({ children }: { children: ReactNode }): ReactElement {
  const { screenWidth, textSize } = useStore(deviceStore);
  const style = { '--screen-width': `${screenWidth}px`, '--text-size': textSize };
  return (
    <div className="preview">
      <div className="phone" style={style as CSSProperties}>
        <main id="app">{children}</main>
      </div>
      <DevicePanel />
    </div>
  );
}
