import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { SCREEN_PADDING, SPACING } from "../../constants/tokens";
import { useAccount } from "../../context/AccountContext";
import { SignOutSheet } from "../profile/SignOutSheet";
import { AppText } from "../ui/AppText";
import { TextLink } from "../ui/TextLink";

/** Replaces the navigation bar on the first step, which has no previous screen. */
export function SignedInBar(): ReactNode {
  const { email } = useAccount();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <View style={styles.bar}>
      <AppText variant="caption" color="textMuted" numberOfLines={1} style={styles.email}>
        {email}
      </AppText>
      <TextLink label="Sign out" onPress={() => setIsConfirming(true)} />
      <SignOutSheet isOpen={isConfirming} onClose={() => setIsConfirming(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.lg,
    paddingHorizontal: SCREEN_PADDING,
    paddingVertical: 10,
  },
  email: { flex: 1 },
});
