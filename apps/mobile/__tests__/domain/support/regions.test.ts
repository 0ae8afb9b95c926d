import { CRISIS_LINES } from "../../../domain/support/crisisLines";
import { isPhoneNumber } from "../../../domain/support/phoneNumber";
import { findRegion, REGIONS, searchRegions } from "../../../domain/support/regions";

describe("region data", () => {
  it("has only dialable numbers", () => {
    const phoneNumbers = [
      ...REGIONS.flatMap((region) => region.emergencyNumber ?? []),
      ...Object.values(CRISIS_LINES).map((line) => line.number),
    ];

    expect(phoneNumbers.filter((phoneNumber) => !isPhoneNumber(phoneNumber))).toEqual([]);
  });

  it("has an emergency number for each region with a crisis line", () => {
    const codes = Object.keys(CRISIS_LINES);

    expect(codes.filter((code) => !findRegion(code)?.emergencyNumber)).toEqual([]);
  });
});

describe("searchRegions", () => {
  it("returns every region for an empty query", () => {
    expect(searchRegions(" ")).toEqual(REGIONS);
  });

  it("finds each region by its name in capitals", () => {
    const missedRegions = REGIONS.filter(
      (region) => !searchRegions(region.name.toUpperCase()).includes(region),
    );

    expect(missedRegions).toEqual([]);
  });

  it.each([
    ["U.S.A.", "US"],
    ["scotland", "GB"],
    ["cote d'ivoire", "CI"],
    ["Saint Lucia", "LC"],
    ["trinidad & tobago", "TT"],
    [" zealand ", "NZ"],
  ])("resolves %j to %s", (query, expectedCode) => {
    expect(searchRegions(query).map((region) => region.code)).toEqual([expectedCode]);
  });
});
