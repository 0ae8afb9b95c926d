/** What a crash report may contain. Error messages are left out, because they can hold user text. */
export interface ErrorReport {
  type: string;
  code: string | null;
  stackFrames: string[];
}

const IDENTIFIER_PATTERN = /^\w{1,64}$/;
// A Hermes or V8 frame that ends with a script's name, line and column.
const STACK_FRAME_PATTERN = /^ {4}at .*\.(?:bundle|jsbundle|[jt]sx?)\b\S*:\d+:\d+\)?$/;

export function createErrorReport(error: unknown): ErrorReport {
  if (!(error instanceof Error))
    return { type: typeof error, code: null, stackFrames: [] };

  return {
    type: parseIdentifier(error.name) ?? "Error",
    code: getErrorCode(error) ?? getErrorCode(error.cause),
    stackFrames: getStackFrames(error),
  };
}

/** Returns an `Error` that holds only `report`, for APIs that accept nothing else. */
export function createRedactedError({ type, code, stackFrames }: ErrorReport): Error {
  const error = new Error(code === null ? type : `${type} (${code})`);
  error.stack = [String(error), ...stackFrames].join("\n");
  return error;
}

function getErrorCode(error: unknown): string | null {
  return typeof error === "object" && error !== null && "code" in error
    ? parseIdentifier(error.code)
    : null;
}

function getStackFrames(error: Error): string[] {
  // The stack starts with the name and message, whose lines could otherwise match as frames.
  const headerLineCount = `${error.name}: ${error.message}`.split("\n").length;
  const stackLines = (error.stack ?? "").split("\n").slice(headerLineCount);
  return stackLines.filter((line) => STACK_FRAME_PATTERN.test(line));
}

function parseIdentifier(value: unknown): string | null {
  return typeof value === "string" && IDENTIFIER_PATTERN.test(value) ? value : null;
}
