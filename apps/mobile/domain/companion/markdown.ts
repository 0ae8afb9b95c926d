const INLINE_SYNTAX = /[\\`*_]/g;
const BLOCK_PREFIX = /^[ \t]*(?:#{1,6}|>)[ \t]+/gm;
const BULLET_PREFIX = /^([ \t]*)[-*+][ \t]+/gm;
// An asterisk with whitespace on both sides, or an underscore inside a word, is not a delimiter.
const ESCAPE_OR_DELIMITER = /\\([\\`*_])|`|(?<=\S)\*|\*(?=\S)|\b_+|_+\b/g;

/** Makes `text` render literally inside a line of markdown. */
export function escapeMarkdown(text: string): string {
  return text.replace(INLINE_SYNTAX, "\\$&");
}

/** Removes the syntax of `markdown`, for previews, the clipboard and screen readers. */
export function convertToPlainText(markdown: string): string {
  return markdown
    .replace(BLOCK_PREFIX, "")
    .replace(BULLET_PREFIX, "$1• ")
    .replace(ESCAPE_OR_DELIMITER, "$1");
}
