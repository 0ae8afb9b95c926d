import fc from "fast-check";
import { createErrorReport, createRedactedError } from "../../domain/errorReport";

const MARKER = "PRIVATE_MARKER";
const HERMES_FRAMES = [
  "    at saveDream (address at index.android.bundle:1:48213)",
  "    at ?anon_0_ (address at /var/containers/Stillmere.app/main.jsbundle:1:9120)",
];

const privateMessages = fc
  .array(
    fc.oneof(
      fc.string({ unit: "binary" }),
      fc.constantFrom(
        MARKER,
        "\n",
        "\r\n",
        "\u2028",
        `\n    at ${MARKER} (diary.js:1:2)\n`,
      ),
    ),
  )
  .map((parts) => parts.join("") + MARKER);

describe("createErrorReport", () => {
  it.each([
    ["message", (text) => new Error(text)],
    ["cause", (text) => new Error("failed", { cause: new Error(text) })],
    ["name", (text) => Object.assign(new Error(), { name: `Error in ${text}` })],
    ["code", (text) => Object.assign(new Error(), { code: `Code for ${text}` })],
    ["extra property", (text) => Object.assign(new Error(), { params: [text] })],
    ["thrown string", (text) => text],
    ["thrown object", (text) => ({ name: text, code: text, stack: text })],
  ])("omits the text of the %s", (_source, createError) => {
    fc.assert(
      fc.property(privateMessages, (text) => {
        const report = createErrorReport(createError(text));

        expect(JSON.stringify(report)).not.toContain(MARKER);
      }),
    );
  });

  it("keeps every Hermes frame that follows the message", () => {
    fc.assert(
      fc.property(privateMessages, (text) => {
        const error = new TypeError(text);
        error.stack = [`TypeError: ${text}`, ...HERMES_FRAMES].join("\n");

        const report = createErrorReport(error);

        expect(report).toEqual({
          type: "TypeError",
          code: null,
          stackFrames: HERMES_FRAMES,
        });
      }),
    );
  });

  it("omits a message that remains in the stack after it was replaced", () => {
    const error = new Error("replacement");
    error.stack = ["Error: we met", `    at ${MARKER} 10:30:15`, ...HERMES_FRAMES].join(
      "\n",
    );

    const report = createErrorReport(error);

    expect(report.stackFrames).toEqual(HERMES_FRAMES);
  });

  it("takes the code of a wrapped error", () => {
    const error = new Error("Failed query", { cause: { code: "SQLITE_FULL" } });

    const report = createErrorReport(error);

    expect(report.code).toBe("SQLITE_FULL");
  });
});

describe("createRedactedError", () => {
  it("has the report's frames in place of its own", () => {
    const report = {
      type: "SqliteError",
      code: "SQLITE_FULL",
      stackFrames: HERMES_FRAMES,
    };

    const error = createRedactedError(report);

    expect(error.stack.split("\n")).toEqual([
      "Error: SqliteError (SQLITE_FULL)",
      ...HERMES_FRAMES,
    ]);
  });
});
