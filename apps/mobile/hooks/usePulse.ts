import { useEffect } from "react";
import {
  cancelAnimation,
  Easing,
  type SharedValue,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";
import { useIsReduceMotionEnabled } from "./useDevice";

/** Moves from 0 to 1 and back once per `periodMs`. It stays at 0 under Reduce Motion. */
export function usePulse(periodMs: number, isActive = true): SharedValue<number> {
  const isAnimated = !useIsReduceMotionEnabled() && isActive;
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(0);
    if (!isAnimated) return;
    const timing = { duration: periodMs / 2, easing: Easing.inOut(Easing.sin) };
    progress.set(withRepeat(withTiming(1, timing), -1, true));
    return () => cancelAnimation(progress);
  }, [isAnimated, periodMs, progress]);

  return progress;
}
