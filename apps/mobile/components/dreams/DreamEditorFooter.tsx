import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constants/tokens";
import { useIsOnline } from "../../hooks/useDevice";
import { ConnectionNotice } from "../shell/ConnectionNotice";
import { Button } from "../ui/Button";

interface DreamEditorFooterProps {
  isDisabled: boolean;
  onSave: () => void;
  onInterpret: () => void;
}

export function DreamEditorFooter({
  isDisabled,
  onSave,
  onInterpret,
}: DreamEditorFooterProps): ReactNode {
  const isOnline = useIsOnline();
  return (
    <>
      <ConnectionNotice offlineMessage="Offline. Save now, interpret later." />
      <View style={styles.buttons}>
        <Button
          label="Save"
          variant="soft"
          isDisabled={isDisabled}
          onPress={onSave}
          style={styles.button}
        />
        <Button
          label="Interpret"
          icon="sparkles"
          isDisabled={isDisabled || !isOnline}
          onPress={onInterpret}
          style={styles.button}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.md },
  button: { flexGrow: 1 },
});
