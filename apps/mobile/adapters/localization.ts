import { getCalendars, getLocales } from "expo-localization";
import type { DeviceLocale } from "../domain/dateFormat";

export interface Localization {
  getLocale(): DeviceLocale;
}

export const deviceLocalization: Localization = {
  getLocale() {
    const [{ languageTag, regionCode }] = getLocales();
    const [{ uses24hourClock }] = getCalendars();
    return { languageTag, regionCode, uses24HourClock: uses24hourClock };
  },
};
