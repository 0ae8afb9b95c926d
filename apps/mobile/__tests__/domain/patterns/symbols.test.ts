import {
  findRecurringSymbols,
  findSharedSymbols,
} from "../../../domain/patterns/symbols";

function createDreams(...symbolNameLists) {
  return symbolNameLists.map((symbolNames, index) => ({
    id: `dream ${index}`,
    wakeEmotion: "calm" as const,
    symbolNames,
  }));
}

describe("findRecurringSymbols", () => {
  it("counts a dream once when its tag repeats its symbol", () => {
    expect(findRecurringSymbols(createDreams(["doors", "A door"]))).toEqual([]);
  });

  it("puts the most frequent symbol first", () => {
    const dreams = createDreams(["A train", "Water"], ["trains", "water"], ["The water"]);

    expect(findRecurringSymbols(dreams)).toMatchObject([
      { label: "Water", dreamCount: 3 },
      { label: "Train", dreamCount: 2 },
    ]);
  });

  it("references the occurrence with the shortest label", () => {
    const dreams = createDreams(["doors"], ["sea", "The door"]);

    expect(findRecurringSymbols(dreams)).toMatchObject([
      { label: "Door", reference: { dreamId: "dream 1", symbolIndex: 1 } },
    ]);
  });
});

describe("findSharedSymbols", () => {
  const [dream, ...otherDreams] = createDreams(
    ["A door", "The sea", "A key"],
    ["doors"],
    ["tree"],
    ["sea", "door"],
  );

  it("omits a symbol that no other dream has", () => {
    const { symbols } = findSharedSymbols(dream, otherDreams);

    expect(symbols.map(({ label }) => label)).toEqual(["Door", "Sea"]);
  });

  it("ranks the dreams by their number of shared symbols", () => {
    expect(findSharedSymbols(dream, otherDreams).dreamIds).toEqual([
      "dream 3",
      "dream 1",
    ]);
  });
});
