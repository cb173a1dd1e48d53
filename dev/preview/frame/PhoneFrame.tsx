import {useEffect, useRef, useState, type ReactNode} from 'react';
import {DEVICE_READY_MESSAGE, type DeviceControls} from '../deviceControls';
import {ControlPanel} from './ControlPanel';

interface PhoneFrameProps {
  deviceNumber: number;
  /** Extra controls under the device's own. */
  children?: ReactNode;
}

/** An iframe gives the app a phone-sized window, which also confines its sheets and dialogs. */
export function PhoneFrame({deviceNumber, children}: PhoneFrameProps) {
  const iframeRef = useRef<HTMLIFrameElement>(null);
  const [controls, setControls] = useState<DeviceControls>();
  const title = `Device ${deviceNumber}`;

  useEffect(() => {
    function handleMessage({source, data}: MessageEvent) {
      const deviceWindow = iframeRef.current?.contentWindow;
      if (source === deviceWindow && data === DEVICE_READY_MESSAGE) {
        setControls(deviceWindow?.deviceControls);
      }
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, []);

  return (
    <section className="device" aria-label={title}>
      <iframe
        ref={iframeRef}
        className="phone"
        title={title}
        src={`/?device=${deviceNumber}&bars`}
      />
      <aside className="panel">
        <h2>{title}</h2>
        {controls && <ControlPanel controls={controls} />}
        {children}
      </aside>
    </section>
  );
}
