import fc from "fast-check";
import { getSymbolKey, groupSymbols } from "../../../domain/patterns/symbols";

describe("getSymbolKey", () => {
  it.each([
    ["A door", "Doors"],
    ["the  door ", "DOOR"],
    ["An exam", "exams"],
    ["Café", "cafes"],
    ["A house", "houses"],
    ["bus", "buses"],
    ["glass", "glasses"],
    ["A beach", "beaches"],
    ["A baby", "babies"],
    ["zombie", "zombies"],
    ["volcano", "volcanoes"],
    ["shoe", "shoes"],
    ["Keys and locks", "key and lock"],
  ])("is the same for %j and %j", (first, second) => {
    expect(getSymbolKey(first)).toBe(getSymbolKey(second));
  });

  it.each([
    ["plane", "plan"],
    ["cars", "cares"],
    ["princess", "princes"],
    ["anchor", "chor"],
    ["かき", "かぎ"],
  ])("differs for %j and %j", (first, second) => {
    expect(getSymbolKey(first)).not.toBe(getSymbolKey(second));
  });

  it("is the same for any noun and its regular plural", () => {
    function pluralizeNoun(noun) {
      if (/(s|x|z|ch|sh)$/.test(noun)) return `${noun}es`;
      return `${noun.replace(/([^aeiou])y$/, "$1ie")}s`;
    }

    fc.assert(
      fc.property(fc.stringMatching(/^[a-z]{2,6}(s|ss|x|ch|e|se|y|ie|o)?$/), (noun) => {
        expect(getSymbolKey(`The ${pluralizeNoun(noun)}`)).toBe(getSymbolKey(noun));
      }),
    );
  });
});

describe("groupSymbols", () => {
  it("counts a dream once when a tag and a symbol match", () => {
    const groups = groupSymbols([{ id: "first", symbolNames: ["doors", "A door"] }]);

    expect(groups).toMatchObject([{ label: "Doors", dreamIds: ["first"] }]);
  });

  it("puts the most frequent symbol first", () => {
    const groups = groupSymbols([
      { id: "first", symbolNames: ["A train", "Water"] },
      { id: "second", symbolNames: ["water"] },
    ]);

    expect(groups.map(({ label }) => label)).toEqual(["Water", "Train"]);
  });
});
