export interface Throttle {
  schedule(): void;
  cancel(): void;
}

/** Runs `callback` at most once per `intervalMs`, on the leading and the trailing edge. */
export function createThrottle(callback: () => void, intervalMs: number): Throttle {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let hasPendingCall = false;

  function runPendingCall(): void {
    timer = undefined;
    if (!hasPendingCall) return;
    hasPendingCall = false;
    timer = setTimeout(runPendingCall, intervalMs);
    callback();
  }

  return {
    schedule() {
      hasPendingCall = true;
      if (timer === undefined) runPendingCall();
    },
    cancel: () => clearTimeout(timer),
  };
}
