/** With fake timers: lets `ms` pass, and everything that it sets off finish. */
export const settle = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

export const freezeClockAt = (instant: string) =>
  jest.useFakeTimers({now: Date.parse(instant)});
