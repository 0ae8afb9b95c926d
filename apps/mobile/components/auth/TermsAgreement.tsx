import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constants/tokens";
import { AppText } from "../ui/AppText";
import { TextLink } from "../ui/TextLink";

export function TermsAgreement(): ReactNode {
  const router = useRouter();
  return (
    <View>
      <AppText variant="caption" color="textMuted">
        By creating an account you agree to our
      </AppText>
      <View style={styles.links}>
        <TextLink label="Terms of use" onPress={() => router.navigate("/legal/terms")} />
        <AppText variant="caption" color="textMuted">
          and
        </AppText>
        <TextLink
          label="Privacy policy"
          onPress={() => router.navigate("/legal/privacy")}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 6,
    // Offsets the links' touch targets, so that the two lines read as one sentence.
    marginTop: -SPACING.sm,
  },
});
