import type { ReactNode } from "react";
import Markdown, { MarkdownIt, type RenderRules } from "react-native-markdown-display";
import { FONTS, SPACING, TYPOGRAPHY } from "../../constants/tokens";
import { createStylesHook } from "../../context/PaletteContext";
import { AppText } from "../ui/AppText";

// Images and links are not enabled: an image request would reveal the reader's address.
const PARSER = new MarkdownIt("zero").enable([
  "backticks",
  "blockquote",
  "emphasis",
  "escape",
  "heading",
  "list",
  "newline",
]);

// `AppText` applies the same limit on large text sizes as in the user's messages.
const RENDER_RULES: RenderRules = {
  textgroup: (node, children) => <AppText key={node.key}>{children}</AppText>,
};

const HEADING_STYLE = { fontFamily: FONTS.bold };

interface ReplyMarkdownProps {
  text: string;
}

export function ReplyMarkdown({ text }: ReplyMarkdownProps): ReactNode {
  return (
    <Markdown
      markdownit={PARSER}
      rules={RENDER_RULES}
      mergeStyle={false}
      style={useStyles()}
    >
      {text}
    </Markdown>
  );
}

const useStyles = createStylesHook((colors) => ({
  body: { ...TYPOGRAPHY.body, color: colors.text, gap: SPACING.sm },
  paragraph: {},
  // The app bundles no italic font.
  em: { fontFamily: FONTS.bold },
  strong: { fontFamily: FONTS.extraBold },
  heading1: HEADING_STYLE,
  heading2: HEADING_STYLE,
  heading3: HEADING_STYLE,
  heading4: HEADING_STYLE,
  heading5: HEADING_STYLE,
  heading6: HEADING_STYLE,
  blockquote: {
    paddingLeft: SPACING.md,
    borderLeftWidth: 3,
    borderColor: colors.primary,
  },
  code_inline: { backgroundColor: colors.primarySoft },
  bullet_list_icon: { marginRight: SPACING.sm, fontFamily: FONTS.extraBold },
  bullet_list_content: { flexShrink: 1 },
  ordered_list_icon: { marginRight: SPACING.sm },
  ordered_list_content: { flexShrink: 1 },
}));
