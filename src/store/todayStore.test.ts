import {createTestDevice} from '../../dev/testing/createTestDevice';
import {createTodayStore, trackToday} from './todayStore';

function startTracking(now) {
  const device = createTestDevice({now});
  const todayStore = createTodayStore(device.services);
  trackToday(todayStore, device.services);
  return {...device, todayStore};
}

describe('trackToday', () => {
  it('advances at local midnight', () => {
    const {clock, todayStore} = startTracking('2027-01-08T23:59:59');

    clock.advanceTime(1000);

    expect(todayStore.getState().today).toBe('2027-01-09');
  });

  it('reads the date again on a return to the foreground', () => {
    const {clock, deviceStore, todayStore} = startTracking(
      '2027-01-08T09:00:00',
    );

    deviceStore.setState({isForeground: false});
    clock.setTime('2027-01-20T09:00:00');
    deviceStore.setState({isForeground: true});

    expect(todayStore.getState().today).toBe('2027-01-20');
  });
});
