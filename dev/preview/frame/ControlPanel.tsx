import {countDaysBetween, toCalendarDate} from '@bladetime/core';
import {addDays} from 'date-fns/addDays';
import {useStore} from 'zustand';
import type {DeviceState} from '../../services/deviceState';
import type {DeviceControls} from '../deviceControls';

const SWITCH_LABELS = {
  isAirplaneMode: 'Airplane mode',
  isStorageFull: 'Storage full',
  grantsNotificationPermission: 'Allow notifications',
  isUnlocked: 'Purchased',
} as const;

const STORE_RESPONSE_LABELS: Record<DeviceState['storeResponse'], string> = {
  success: 'Succeeds',
  declined: 'Is cancelled',
  failure: 'Fails',
};

function computeClockOffsetMs(date: string): number {
  const now = new Date();
  return date
    ? addDays(now, countDaysBetween(toCalendarDate(now), date)).getTime() -
        now.getTime()
    : 0;
}

export function ControlPanel({controls}: {controls: DeviceControls}) {
  const {deviceStore, loadSample, resetDevice} = controls;
  const state = useStore(deviceStore);
  const [nextNotification] = state.scheduledNotifications;

  // On a phone the date is changed in the system settings, with the app in the background.
  function changeToday(date: string) {
    deviceStore.setState({isForeground: false});
    deviceStore.setState({
      isForeground: true,
      clockOffsetMs: computeClockOffsetMs(date),
    });
  }

  return (
    <>
      <button className="dev-button primary" onClick={loadSample}>
        Load sample logbook
      </button>
      <button className="dev-button" onClick={resetDevice}>
        Reset to a fresh install
      </button>
      <label>
        Today
        <input
          type="date"
          value={toCalendarDate(new Date(Date.now() + state.clockOffsetMs))}
          onChange={event => changeToday(event.target.value)}
          max="9999-12-31"
        />
      </label>
      {Object.entries(SWITCH_LABELS).map(([key, label]) => (
        <label key={key}>
          {label}
          <input
            type="checkbox"
            checked={state[key as keyof typeof SWITCH_LABELS]}
            onChange={event =>
              deviceStore.setState({[key]: event.target.checked})
            }
          />
        </label>
      ))}
      {!state.isUnlocked && (
        <label>
          Purchase
          <select
            value={state.storeResponse}
            onChange={event =>
              deviceStore.setState({
                storeResponse: event.target
                  .value as DeviceState['storeResponse'],
              })
            }>
            {Object.entries(STORE_RESPONSE_LABELS).map(([value, label]) => (
              <option key={value} value={value}>
                {label}
              </option>
            ))}
          </select>
        </label>
      )}
      {nextNotification && (
        <button
          className="dev-button notification"
          onClick={() =>
            deviceStore.setState({
              pressedNotification: {payload: nextNotification.payload},
            })
          }>
          <small>
            Next reminder, {new Date(nextNotification.triggerAt).toDateString()}
          </small>
          <strong>{nextNotification.title}</strong>
          {nextNotification.body}
        </button>
      )}
    </>
  );
}
