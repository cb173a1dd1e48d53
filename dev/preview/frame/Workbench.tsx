import {useState} from 'react';
import type {Root} from 'react-dom/client';
import {TEST_LOGINS} from '../../testLogins';
import {PhoneFrame} from './PhoneFrame';
import './frame.css';

function Workbench() {
  const [hasSecondDevice, setHasSecondDevice] = useState(false);
  return (
    <main className="workbench">
      <PhoneFrame deviceNumber={1}>
        <button
          className="dev-button"
          onClick={() => setHasSecondDevice(!hasSecondDevice)}>
          {hasSecondDevice ? 'Close second device' : 'Open second device'}
        </button>
        <strong>Test logins</strong>
        {Object.values(TEST_LOGINS).map(({email, password}) => (
          <p key={email}>
            {email}
            <br />
            <code>{password}</code>
          </p>
        ))}
      </PhoneFrame>
      {hasSecondDevice && <PhoneFrame deviceNumber={2} />}
    </main>
  );
}

export function renderWorkbench(root: Root): void {
  root.render(<Workbench />);
}
