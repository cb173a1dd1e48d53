import {toCalendarDate} from '@bladetime/core';
import type {Root} from 'react-dom/client';
import {persist} from 'zustand/middleware';
import {createStore} from 'zustand/vanilla';
import {App} from '../../../App';
import {buildPreviewLogbook} from '../../sample/buildSampleLogbook';
import {
  DEFAULT_DEVICE_STATE,
  type DeviceState,
} from '../../services/deviceState';
import {seedStorage} from '../../testing/createTestLogbook';
import {DEVICE_READY_MESSAGE} from '../deviceControls';
import {createBrowserServices, createIndexedDbStorage} from './browserServices';
import {SystemBars} from './SystemBars';
import './device.css';

/**
 * Runs the app as one simulated phone. Query parameters: `device` names its storage, `bars` adds
 * the safe areas, and `sample` fills an empty logbook with the sample.
 */
export async function renderDevice(root: Root): Promise<void> {
  const query = new URLSearchParams(location.search);
  const name = `bladetime-device-${query.get('device') ?? 1}`;
  const launchOptions =
    localStorage.getItem(name) === null ? window.firstLaunchOptions : undefined;

  const deviceStore = createStore<DeviceState>()(
    persist(() => DEFAULT_DEVICE_STATE, {name}),
  );
  deviceStore.setState({...launchOptions?.deviceState, isForeground: true});
  document.addEventListener('visibilitychange', () =>
    deviceStore.setState({isForeground: !document.hidden}),
  );

  const storage = createIndexedDbStorage(name);
  const services = createBrowserServices(deviceStore, storage);
  const storeSample = () =>
    seedStorage(
      storage,
      buildPreviewLogbook(toCalendarDate(services.clock.getNow())),
    );

  if (launchOptions?.seed) {
    await seedStorage(storage, launchOptions.seed);
  } else if (query.has('sample') && (await storage.getAllKeys()).length === 0) {
    await storeSample();
  }

  window.deviceControls = {
    deviceStore,
    storage,
    async loadSample() {
      root.unmount();
      deviceStore.setState({keychainToken: null});
      await storage.clear();
      await storeSample();
      location.reload();
    },
    async resetDevice() {
      root.unmount();
      deviceStore.setState(DEFAULT_DEVICE_STATE);
      await storage.clear();
      location.reload();
    },
  };
  window.parent.postMessage(DEVICE_READY_MESSAGE);

  root.render(
    <SystemBars isEnabled={query.has('bars')}>
      <App services={services} />
    </SystemBars>,
  );
}
