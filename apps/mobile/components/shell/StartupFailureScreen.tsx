import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useOpenSupportSheet } from "../../hooks/useOverlays";
import { useRestartSignedOut, useRetryStartup } from "../../hooks/useSession";
import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import { ScrollScreen } from "../ui/ScrollScreen";

/** Replaces the navigator when the account's data cannot be opened. */
export function StartupFailureScreen(): ReactNode {
  const retry = useRetryStartup();
  const signOut = useRestartSignedOut();
  const openSupportSheet = useOpenSupportSheet();
  const isBusy = retry.isPending || signOut.isPending;
  const hasRetried = retry.isSuccess;

  return (
    <ScrollScreen>
      <EmptyState
        artwork="rain"
        title={hasRetried ? "Your writing still didn't open" : "Your writing didn't open"}
        message="Nothing has been deleted. Check that this phone has free space."
        action={{ label: "Try again", icon: "refresh", isBusy, onPress: retry.mutate }}
      />
      <View style={styles.alternatives}>
        <Button label="Get support now" variant="plain" onPress={openSupportSheet} />
        <Button
          label="Sign out"
          variant="plain"
          isDisabled={isBusy}
          onPress={signOut.mutate}
        />
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  alternatives: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center" },
});
