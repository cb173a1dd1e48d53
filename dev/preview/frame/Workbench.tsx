import {useState} from 'react';
import type {Root} from 'react-dom/client';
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
      </PhoneFrame>
      {hasSecondDevice && <PhoneFrame deviceNumber={2} />}
    </main>
  );
}

export function renderWorkbench(root: Root): void {
  root.render(<Workbench />);
}
