import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";
import { useHasDreamDraft } from "../../hooks/useDreams";
import { Banner } from "../ui/Banner";

interface DraftBannerProps {
  /** Omit it for the draft of a new dream. */
  dreamId?: string;
  style?: StyleProp<ViewStyle>;
}

export function DraftBanner({ dreamId, style }: DraftBannerProps): ReactNode {
  const router = useRouter();
  const { data: hasDraft } = useHasDreamDraft(dreamId);
  if (!hasDraft) return null;

  const editorRoute = { pathname: "/dream/edit", params: { id: dreamId } } as const;
  return (
    <View style={style}>
      <Banner
        icon="create-outline"
        tone="primary"
        message={dreamId ? "You have unsaved changes." : "You have an unfinished dream."}
        action={{ label: "Continue", onPress: () => router.navigate(editorRoute) }}
      />
    </View>
  );
}
