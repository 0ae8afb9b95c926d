import { useStore } from "zustand";
import { useRuntime } from "../context/RuntimeContext";
import { findRegion, type Region, supportRegionSetting } from "../domain/support/regions";
import { runInBackground } from "../services/errorReporting";
import { useLocale } from "./useDevice";

interface SupportRegion {
  region: Region | null;
  deviceRegion: Region | null;
  selectRegion: (region: Region) => void;
}

export function useSupportRegion(): SupportRegion {
  const runtime = useRuntime();
  const { deviceSettings } = runtime;
  const deviceRegion = findRegion(useLocale().regionCode);
  const selectedCode = useStore(deviceSettings.store, () =>
    deviceSettings.get(supportRegionSetting),
  );

  function selectRegion(region: Region): void {
    const code = region === deviceRegion ? null : region.code;
    runInBackground(runtime, deviceSettings.set(supportRegionSetting, code));
  }

  return { region: findRegion(selectedCode) ?? deviceRegion, deviceRegion, selectRegion };
}
