import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { EmptyState } from "../ui/EmptyState";
import { NavigationBar } from "../ui/NavigationBar";
import { ScrollScreen } from "../ui/ScrollScreen";

export function MissingDream(): ReactNode {
  const router = useRouter();
  return (
    <ScrollScreen header={<NavigationBar />}>
      <EmptyState
        artwork="island"
        title="This dream isn't here"
        message="It is no longer in the journal on this phone."
        action={{ label: "Go to Dreams", onPress: () => router.dismissTo("/dreams") }}
      />
    </ScrollScreen>
  );
}
