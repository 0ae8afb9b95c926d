import * as z from "zod";
import { defineSetting } from "../setting";
import { foldText } from "../text";
import regionData from "./regions.json";

export interface Region {
  /** The ISO 3166 code. */
  code: string;
  name: string;
  /** The ambulance or general emergency number, or null where none was confirmed. */
  emergencyNumber: string | null;
}

/**
 * Sorted by name. The numbers are from the Android Open Source Project's emergency number data
 * and libphonenumber (both Apache-2.0). The names are from the Unicode CLDR, and are stored
 * because Hermes may lack `Intl.DisplayNames`.
 */
export const REGIONS: Region[] = regionData;

/** Most mobile networks route this number to the local emergency service. */
export const FALLBACK_EMERGENCY_NUMBER = "112";

/** The region that the user chose. Null follows the device's region. */
export const supportRegionSetting = defineSetting({
  key: "supportRegion",
  schema: z.string().nullable(),
  defaultValue: null,
});

const SEARCH_ALIASES: Partial<Record<string, string>> = {
  AE: "UAE",
  CD: "DRC Democratic Republic of the Congo",
  CI: "Ivory Coast",
  CZ: "Czech Republic",
  GB: "UK Great Britain England Scotland Wales Northern Ireland",
  NL: "The Netherlands Holland",
  TR: "Turkey",
  US: "USA United States of America",
};

export function findRegion(code: string | null): Region | null {
  return REGIONS.find((region) => region.code === code) ?? null;
}

/** Returns the regions in which each word of `query` starts a word of the name, code or alias. */
export function searchRegions(query: string): Region[] {
  const queryWords = splitSearchWords(query);
  return REGIONS.filter(({ code, name }) => {
    const fullName = name.replace(/^St /, "St Saint ");
    const words = splitSearchWords(`${fullName} ${code} ${SEARCH_ALIASES[code] ?? ""}`);
    return queryWords.every((prefix) => words.some((word) => word.startsWith(prefix)));
  });
}

function splitSearchWords(text: string): string[] {
  return foldText(text)
    .replace(/[.'’]/g, "")
    .split(/[\s&(),-]+/);
}
