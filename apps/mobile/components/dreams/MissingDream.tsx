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
        artwork="rain"
        title="This dream isn't here"
        message="It may have been deleted."
        action={{ label: "Go to Dreams", onPress: () => router.dismissTo("/dreams") }}
      />
    </ScrollScreen>
  );
}
