import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../ui/AppText";
import { TextLink } from "../ui/TextLink";

interface AlternativePromptProps {
  question: string;
  label: string;
  onPress: () => void;
}

/** Links sign-up and sign-in to each other, at the end of the form. */
export function AlternativePrompt({
  question,
  ...linkProps
}: AlternativePromptProps): ReactNode {
  return (
    <View style={styles.prompt}>
      <AppText variant="caption" color="textMuted" align="center">
        {question}
      </AppText>
      <TextLink {...linkProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "center",
    columnGap: 6,
    marginTop: "auto",
  },
});
