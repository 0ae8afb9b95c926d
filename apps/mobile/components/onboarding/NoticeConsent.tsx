import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constants/tokens";
import { AppText } from "../ui/AppText";
import { Card } from "../ui/Card";
import { SelectableCard } from "../ui/SelectableCard";

interface NoticeConsentProps {
  isAccepted: boolean;
  onChange: (isAccepted: boolean) => void;
}

export function NoticeConsent({ isAccepted, onChange }: NoticeConsentProps): ReactNode {
  return (
    <View style={styles.consent}>
      <Card style={styles.notice}>
        <AppText style={styles.paragraph}>
          Your companion is an AI. It is not a therapist and cannot help in an emergency.
        </AppText>
        <AppText style={styles.paragraph}>
          Your writing is kept on this phone. What you send for a reply passes through our
          server and is not stored there.
        </AppText>
      </Card>
      <SelectableCard
        role="checkbox"
        title="I'm 18 or older and I understand that Stillmere is not medical care."
        isSelected={isAccepted}
        onPress={() => onChange(!isAccepted)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  consent: { gap: SPACING.md },
  notice: { gap: SPACING.sm },
  paragraph: { fontSize: 15, lineHeight: 21 },
});
