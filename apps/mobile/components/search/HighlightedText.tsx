import type { ComponentProps, ReactNode } from "react";
import { Text } from "react-native";
import { FONTS } from "../../constants/tokens";
import { createStylesHook } from "../../context/PaletteContext";
import { splitAtMatches } from "../../domain/search/excerpt";
import type { SearchPhrase } from "../../domain/search/searchQuery";
import { AppText } from "../ui/AppText";

interface HighlightedTextProps extends Omit<ComponentProps<typeof AppText>, "children"> {
  text: string;
  phrases: SearchPhrase[];
}

export function HighlightedText({
  text,
  phrases,
  ...textProps
}: HighlightedTextProps): ReactNode {
  const styles = useStyles();
  return (
    <AppText {...textProps}>
      {splitAtMatches(text, phrases).map((segment, index) =>
        segment.isMatch ? (
          <Text key={index} style={styles.match}>
            {segment.text}
          </Text>
        ) : (
          segment.text
        ),
      )}
    </AppText>
  );
}

const useStyles = createStylesHook((colors) => ({
  match: {
    color: colors.accent,
    fontFamily: FONTS.bold,
    backgroundColor: colors.accentSoft,
  },
}));
