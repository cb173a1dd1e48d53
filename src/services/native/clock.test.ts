import {clock} from './clock';

jest.mock('react-native-background-timer', () => ({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs),
  clearTimeout: timeoutId => clearTimeout(timeoutId),
}));

describe('clock', () => {
  it('returns the system time', () => {
    jest.setSystemTime(new Date('2027-01-08T09:41:00Z'));

    expect(clock.getNow().toISOString()).toBe('2027-01-08T09:41:00.000Z');
  });

  it.each([
    [0, 999],
    [1, 1000],
  ])(
    'calls a 1000 ms timer %i times after %i ms',
    (expectedCallCount, elapsedMs) => {
      const callback = jest.fn();
      clock.startTimer(callback, 1000);

      jest.advanceTimersByTime(elapsedMs);

      expect(callback).toHaveBeenCalledTimes(expectedCallCount);
    },
  );

  it('does not call a cancelled timer', () => {
    const callback = jest.fn();
    const cancelTimer = clock.startTimer(callback, 1000);

    cancelTimer();
    jest.advanceTimersByTime(1000);

    expect(callback).not.toHaveBeenCalled();
  });
});
