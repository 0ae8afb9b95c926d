// Subscribe functions for `useSyncExternalStore`.

const CLOCK_POLL_INTERVAL_MS = 250;

export function subscribeToClock(listener: () => void): () => void {
  const timer = setInterval(listener, CLOCK_POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

export function skipSubscription(): () => void {
  return () => undefined;
}
