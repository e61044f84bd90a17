import type { ReactElement } from 'react';
import { DemoLogins } from './DemoLogins';
import { DeviceControls } from './DeviceControls';
import { DeviceLog } from './DeviceLog';
import { DisplayControls } from './DisplayControls';
import { FieldControls } from './FieldControls';
import { MailControls } from './MailControls';
import { MediaControls } from './MediaControls';
import { TerminalControls } from './TerminalControls';
import './panel.css';

/** Stands beside the phone on a desktop. At phone width it is a popover behind an edge handle. */
export function DevicePanel(): ReactElement {
  return (
    <>
      <button className="panel-toggle" popoverTarget="panel" aria-label="Show device panel" />
      <aside id="panel" className="panel" popover="auto" aria-label="Device panel">
        <DemoLogins />
        <DeviceControls />
        <DeviceLog />
        <FieldControls />
        <MediaControls />
        <TerminalControls />
        <MailControls />
        <DisplayControls />
      </aside>
    </>
  );
}
