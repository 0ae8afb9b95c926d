import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { EmptyState } from "../components/ui/EmptyState";
import { ScrollScreen } from "../components/ui/ScrollScreen";

export default function NotFoundScreen(): ReactNode {
  const router = useRouter();
  return (
    <ScrollScreen>
      <EmptyState
        artwork="rain"
        title="There's nothing here"
        message="That link doesn't lead anywhere in Stillmere."
        action={{ label: "Go to Home", onPress: () => router.replace("/") }}
      />
    </ScrollScreen>
  );
}
