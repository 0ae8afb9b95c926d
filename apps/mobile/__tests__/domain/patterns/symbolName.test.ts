import fc from "fast-check";
import {
  formatSymbolLabel,
  formatSymbolName,
  getSymbolKey,
} from "../../../domain/patterns/symbolName";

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
    ["Teeth", "a tooth"],
    ["A wolf", "wolves"],
    ["A mouse", "mice"],
    ["Your mother", "my mother"],
    ["Being chased", "chased"],
    ["**The Sea.**", "sea"],
    ["“Water”:", "water"],
    ["ex-partner", "Ex partner"],
    ["Gran’s house", "gran's house"],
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

describe.each([
  ["the sea", "The sea", "Sea"],
  ["**A house:**", "A house", "House"],
  ["your old school.", "Your old school", "Old school"],
  ["New York", "New York", "New York"],
  ["Being chased", "Being chased", "Being chased"],
  ["...", "...", "..."],
])("the symbol %j", (name, expectedName, expectedLabel) => {
  it(`has the name ${expectedName}`, () => {
    expect(formatSymbolName(name)).toBe(expectedName);
  });

  it(`has the label ${expectedLabel}`, () => {
    expect(formatSymbolLabel(name)).toBe(expectedLabel);
  });
});
