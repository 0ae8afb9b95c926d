// Spaces, dashes, punctuation, and the direction marks around a number copied from Contacts.
const SEPARATOR_PATTERN =
  /[\s()./\-\u2010-\u2015\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
const DIALABLE_PATTERN = /^\+?\d{2,17}$/;

function normalizePhoneNumber(phoneNumber: string): string {
  const text = phoneNumber.normalize("NFKC");
  // "+44 (0)20" shows a trunk prefix that is not dialled after a country code.
  const dialedText = text.includes("+") ? text.replace("(0)", "") : text;
  return dialedText.replace(SEPARATOR_PATTERN, "");
}

export function isPhoneNumber(text: string): boolean {
  return DIALABLE_PATTERN.test(normalizePhoneNumber(text));
}

/** Keeps only digits and "+", because a restored export can hold any `phoneNumber`. */
export function createPhoneUrl(scheme: "tel" | "sms", phoneNumber: string): string {
  return `${scheme}:${normalizePhoneNumber(phoneNumber).replace(/[^\d+]/g, "")}`;
}
