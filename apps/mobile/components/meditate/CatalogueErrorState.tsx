import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { describeError, isTokenRejection } from "../../domain/requestError";
import { useCatalogue } from "../../hooks/useCatalogue";
import { useIsOnline } from "../../hooks/useDevice";
import { EmptyState, LoadErrorState } from "../ui/EmptyState";

/** Shown when the catalogue could not be fetched and none is cached. */
export function CatalogueErrorState(): ReactNode {
  const router = useRouter();
  const isOnline = useIsOnline();
  const { error, reload } = useCatalogue();

  if (!isOnline) {
    return (
      <EmptyState
        artwork="waves"
        title="Connect to play"
        message="The library appears once you're online."
        action={{
          label: "Take a breath",
          icon: "leaf",
          onPress: () => router.navigate("/breathe"),
        }}
      />
    );
  }
  if (isTokenRejection(error)) {
    return (
      <EmptyState
        artwork="rain"
        title="Sign in to see the library"
        message="Everything you've written is still on this phone."
        action={{ label: "Sign in", onPress: () => router.navigate("/reauthenticate") }}
      />
    );
  }
  return <LoadErrorState message={describeError(error)} onRetry={reload} />;
}
