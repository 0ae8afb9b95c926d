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
        By creating an account you agree to our terms and to how we handle your data.
      </AppText>
      <View style={styles.links}>
        <TextLink label="Terms" onPress={() => router.navigate("/legal/terms")} />
        <TextLink label="Privacy" onPress={() => router.navigate("/legal/privacy")} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.xl },
});
