import type { Perspective } from "@stillmere/shared/api";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { RADIUS, SCREEN_PADDING, SPACING } from "../../constants/tokens";
import { PERSPECTIVE_TEXTS } from "../../domain/companion/perspective";
import { getStarterPrompts } from "../../domain/companion/starterPrompts";
import { getTimeOfDay } from "../../domain/profile/dailyRhythm";
import { useCurrentTime } from "../../hooks/useCurrentTime";
import { useEditMessageDraft, useMessageDraft } from "../../hooks/useMessageDraft";
import { useProfile } from "../../hooks/useProfile";
import { useScaledWindow } from "../../hooks/useScaledWindow";
import { AppText } from "../ui/AppText";
import { PressableCard } from "../ui/Card";
import { CenteredHeading } from "../ui/CenteredHeading";
import { Chip } from "../ui/Chip";
import { FadeIn } from "../ui/FadeIn";
import { CompanionAvatar } from "./CompanionAvatar";

const AVATAR_MIN_WINDOW_HEIGHT = 700;

interface ConversationIntroProps {
  conversationId: string;
  perspective: Perspective;
  onChoosePerspective: () => void;
}

export function ConversationIntro({
  conversationId,
  perspective,
  onChoosePerspective,
}: ConversationIntroProps): ReactNode {
  const { height } = useScaledWindow();
  const editDraft = useEditMessageDraft(conversationId);
  const draftText = useMessageDraft(conversationId).text.trim();
  const timeOfDay = getTimeOfDay(useCurrentTime().getHours());
  const prompts = getStarterPrompts(useProfile().intentions, timeOfDay);
  // A prompt replaces the draft, so it cannot be chosen once something is typed.
  const hasTypedText = draftText !== "" && !prompts.includes(draftText);

  return (
    <ScrollView
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <FadeIn entrance="screen" style={styles.greeting}>
        {height >= AVATAR_MIN_WINDOW_HEIGHT && (
          <View style={styles.avatar}>
            <CompanionAvatar size={96} />
          </View>
        )}
        <CenteredHeading
          title="Begin anywhere"
          titleVariant="sheetTitle"
          message={"I'm an AI, here to listen.\nThere's no right way to say it."}
        />
        <Chip
          icon="compass-outline"
          label={`Perspective: ${PERSPECTIVE_TEXTS[perspective].title}`}
          onPress={onChoosePerspective}
        />
      </FadeIn>
      <FadeIn entrance="screen" style={styles.prompts}>
        {prompts.map((text) => (
          <PressableCard
            key={text}
            aria-label={text}
            disabled={hasTypedText}
            onPress={() => editDraft({ text })}
            style={styles.prompt}
          >
            <AppText variant="label" color="primary">
              {text}
            </AppText>
          </PressableCard>
        ))}
      </FadeIn>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: SPACING.lg,
    paddingHorizontal: SCREEN_PADDING,
    paddingVertical: SPACING.md,
  },
  greeting: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.md,
  },
  avatar: { marginVertical: SPACING.md },
  prompts: { alignItems: "flex-end", gap: SPACING.sm },
  prompt: { paddingVertical: SPACING.md, borderBottomRightRadius: RADIUS.bubbleTail },
});
