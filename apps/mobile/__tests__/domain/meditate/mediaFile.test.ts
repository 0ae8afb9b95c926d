import fc from "fast-check";
import {
  formatMediaFileName,
  listObsoleteFiles,
  parseMediaFileName,
} from "../../../domain/meditate/mediaFile";
import { MEDITATIONS } from "../../support/server/mediaRoutes";

it("parses every file name that it formats", () => {
  const keyArbitrary = fc.record({
    meditationId: fc.stringMatching(/^[a-z0-9.-]+$/),
    version: fc.integer({ min: 1 }),
    role: fc.constantFrom("audio", "artwork", "captions"),
  });

  fc.assert(
    fc.property(keyArbitrary, (key) => {
      expect(parseMediaFileName(formatMediaFileName(key, "audio/a.v1.m4a"))).toEqual(key);
    }),
  );
});

it("keeps the captions of the stored audio when an update was interrupted", () => {
  const files = [
    "first-light.v1.audio.m4a",
    "first-light.v1.captions.json",
    "first-light.v2.captions.json",
  ].map(parseMediaFileName);

  const obsoleteFiles = listObsoleteFiles(files, [MEDITATIONS.firstLight]);

  expect(obsoleteFiles).toMatchObject([{ role: "captions", version: 2 }]);
});
