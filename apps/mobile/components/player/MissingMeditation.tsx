import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS, SPACING } from "../../constants/tokens";
import { useCatalogue } from "../../hooks/useCatalogue";
import { CatalogueErrorState } from "../meditate/CatalogueErrorState";
import { EmptyState } from "../ui/EmptyState";
import { NavigationBar } from "../ui/NavigationBar";
import { ScrollScreen } from "../ui/ScrollScreen";
import { Skeleton } from "../ui/Skeleton";

/** The Player for a link whose meditation is unknown, or not known yet. */
export function MissingMeditation(): ReactNode {
  const router = useRouter();
  const { status } = useCatalogue();
  return (
    <ScrollScreen header={<NavigationBar dismissKind="close" />}>
      {status === "pending" && (
        <View accessible role="progressbar" aria-label="Loading" style={styles.skeleton}>
          <Skeleton height={12} width="30%" />
          <Skeleton height={28} width="60%" />
          <Skeleton height={6} />
          <Skeleton height={78} width={78} radius={RADIUS.pill} />
        </View>
      )}
      {status === "error" && <CatalogueErrorState />}
      {status === "success" && (
        <EmptyState
          artwork="rain"
          title="This session isn't available"
          message="It may have left the library. There are others to choose from."
          action={{
            label: "Go to Meditate",
            onPress: () => router.dismissTo("/meditate"),
          }}
        />
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  skeleton: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "flex-end",
    gap: SPACING.xxl,
    paddingBottom: 80,
  },
});
