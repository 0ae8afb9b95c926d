import { useEffect, useState } from "react";
import { useRuntime } from "../context/RuntimeContext";

const UPDATE_INTERVAL_MS = 60_000;

/** The current time, updated each minute and when the app returns to the foreground. */
export function useCurrentTime(): Date {
  const deviceStore = useRuntime().stores.device;
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const updateTime = (): void => setNow(new Date());
    const timer = setInterval(updateTime, UPDATE_INTERVAL_MS);
    const unsubscribe = deviceStore.subscribe(updateTime);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [deviceStore]);

  return now;
}
