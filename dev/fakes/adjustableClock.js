import { addMinutes, toEpochMs } from '@kerbline/domain';

/** Returns a clock that can be set. With `isRunning`, it keeps advancing in real time from the set value. */
export function createAdjustableClock({ startTime = Date.now(), isRunning = true } = {}) {
  const getElapsedMs = () => (isRunning ? Date.now() : 0);
  let offsetMs = toEpochMs(startTime) - getElapsedMs();

  const clock = {
    now: () => new Date(offsetMs + getElapsedMs()),
    setTime(instant) {
      offsetMs = toEpochMs(instant) - getElapsedMs();
    },
    advanceMinutes: (minutes) => clock.setTime(addMinutes(clock.now(), minutes)),
  };
  return clock;
}
