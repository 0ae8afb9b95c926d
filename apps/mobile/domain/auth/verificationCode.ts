export const CODE_LENGTH = 6;
export const RESEND_INTERVAL_SEC = 60;

export type CodePurpose = "signUp" | "passwordReset";

export interface CodeDelivery {
  /** "deferred": the server refuses to send a code before `resendAtMs`. */
  status: "sent" | "deferred";
  resendAtMs: number;
}

const CONTIGUOUS_CODE_PATTERN = /(?<!\d)\d{6}(?!\d)/;
const SEPARATED_CODE_PATTERN = /(?<!\d)\d(?:[\s-]?\d){5}(?!\d)/;

/**
 * Returns the code after an edit changed the input from `currentCode` to `text`. An inserted
 * complete code replaces `currentCode`, and so does a digit typed after a complete code.
 */
export function parseCodeInput(text: string, currentCode: string): string {
  const insertedText = text.startsWith(currentCode)
    ? text.slice(currentCode.length)
    : text;
  const match =
    CONTIGUOUS_CODE_PATTERN.exec(insertedText) ??
    SEPARATED_CODE_PATTERN.exec(insertedText);
  const isRestart = isCodeComplete(currentCode) && /\d/.test(insertedText);
  const codeText = match?.[0] ?? (isRestart ? insertedText : text);
  return codeText.replace(/\D/g, "").slice(0, CODE_LENGTH);
}

export function isCodeComplete(code: string): boolean {
  return code.length === CODE_LENGTH;
}
