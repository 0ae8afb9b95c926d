import { Intention, TimeOfDay } from "@stillmere/shared/schemas";
import fc from "fast-check";
import { getStarterPrompts } from "../../../domain/companion/starterPrompts";

it("offers three distinct starter prompts for any intentions and time of day", () => {
  fc.assert(
    fc.property(
      fc.subarray(Intention.options),
      fc.constantFrom(...TimeOfDay.options),
      (intentions, timeOfDay) => {
        expect(new Set(getStarterPrompts(intentions, timeOfDay)).size).toBe(3);
      },
    ),
  );
});
