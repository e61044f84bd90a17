import type { ReactElement } from 'react';
import { DEMO_PASSWORD, DEMO_USERS } from '../../demo/users';
import { PanelSection } from './PanelControls';

export function DemoLogins(): ReactElement {
  return (
    <PanelSection title="Demo logins">
      <ul className="panel-list">
        {DEMO_USERS.map(({ systemLogin, jobTitle }) => (
          <li key={systemLogin} className="panel-field">
            <strong>{systemLogin}</strong>
            <small>{jobTitle}</small>
          </li>
        ))}
      </ul>
      <p>
        Each has the password <strong>{DEMO_PASSWORD}</strong>
      </p>
    </PanelSection>
  );
}
