/** What a crash report may contain. Error messages are left out, because they can hold user text. */
export interface ErrorReport {
  type: string;
  code: string | null;
  stackFrames: string[];
}

const IDENTIFIER_PATTERN = /^\w{1,64}$/;
const STACK_FRAME_PATTERN = /^\s+at .*:\d+:\d+\)?$/;

export function createErrorReport(error: unknown): ErrorReport {
  if (!(error instanceof Error))
    return { type: typeof error, code: null, stackFrames: [] };

  // The stack starts with the message, whose lines could otherwise pass for frames.
  const messageLineCount = error.message.split("\n").length;
  const stackLines = (error.stack ?? "").split("\n").slice(messageLineCount);
  return {
    type: parseIdentifier(error.name) ?? "Error",
    code: "code" in error ? parseIdentifier(error.code) : null,
    stackFrames: stackLines.filter((line) => STACK_FRAME_PATTERN.test(line)),
  };
}

function parseIdentifier(value: unknown): string | null {
  return typeof value === "string" && IDENTIFIER_PATTERN.test(value) ? value : null;
}
