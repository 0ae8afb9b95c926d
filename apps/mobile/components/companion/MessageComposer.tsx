import { type ReactNode, useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { RADIUS, SCREEN_PADDING, SPACING } from "../../constants/tokens";
import { createStylesHook } from "../../context/PaletteContext";
import { isMessageTooLong } from "../../domain/companion/history";
import { describeMood, type Mood } from "../../domain/companion/mood";
import {
  useEditMessageDraft,
  useMessageDraft,
  useMessageDraftAutosave,
} from "../../hooks/useMessageDraft";
import { useScaledWindow } from "../../hooks/useScaledWindow";
import { AppTextInput } from "../ui/AppTextInput";
import { Chip } from "../ui/Chip";
import { IconButton } from "../ui/IconButton";
import { ComposerStatus } from "./ComposerStatus";
import { MOOD_ICONS, MoodPicker } from "./MoodPicker";

const INPUT_MIN_HEIGHT = 46;
const INPUT_LINE_HEIGHT = 22;
const INPUT_MAX_HEIGHT_FRACTION = 0.2;
/** Below this width at the default text size, the full placeholder needs a second line. */
const PLACEHOLDER_MIN_WINDOW_WIDTH = 300;

interface MessageComposerProps {
  conversationId: string;
  onSend: () => void;
}

export function MessageComposer({
  conversationId,
  onSend,
}: MessageComposerProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height, fontScale } = useWindowDimensions();
  const { text, mood } = useMessageDraft(conversationId);
  const editDraft = useEditMessageDraft(conversationId);
  const [isMoodPickerOpen, setIsMoodPickerOpen] = useState(false);
  const isBlank = text.trim() === "";
  const isTooLong = isMessageTooLong(text);
  const isNarrow = useScaledWindow().width < PLACEHOLDER_MIN_WINDOW_WIDTH;
  // iOS measures the previous text after `value` is cleared, so the input would stay tall.
  const maxHeight =
    text === ""
      ? INPUT_MIN_HEIGHT + INPUT_LINE_HEIGHT * Math.max(fontScale - 1, 0)
      : height * INPUT_MAX_HEIGHT_FRACTION;
  useMessageDraftAutosave(conversationId);

  function handleSend(): void {
    setIsMoodPickerOpen(false);
    onSend();
  }

  function handleSelectMood(selectedMood: Mood | null): void {
    editDraft({ mood: selectedMood });
    setIsMoodPickerOpen(false);
  }

  return (
    <View style={[styles.composer, { marginBottom: insets.bottom }]}>
      {isMoodPickerOpen ? (
        <MoodPicker selectedMood={mood} onSelect={handleSelectMood} />
      ) : (
        <View style={styles.toolbar}>
          <Chip
            label={mood ? describeMood(mood) : "Reflect on this"}
            icon={mood ? MOOD_ICONS[mood] : "sparkles-outline"}
            isSelected={mood !== null}
            onPress={() => setIsMoodPickerOpen(true)}
          />
          <ComposerStatus text={text.trim()} />
        </View>
      )}
      <View style={styles.inputRow}>
        <AppTextInput
          aria-label="Message"
          placeholder={isNarrow ? "Message" : "What's on your mind?"}
          multiline
          value={text}
          onChangeText={(newText) => editDraft({ text: newText })}
          style={[styles.input, { maxHeight }, isTooLong && styles.invalidInput]}
        />
        {/* Enabled for text that will be refused too, because the crisis rules must see it. */}
        <IconButton
          icon="arrow-up"
          label="Send"
          variant={isBlank || isTooLong ? "soft" : "primary"}
          size={INPUT_MIN_HEIGHT}
          isDisabled={isBlank}
          onPress={handleSend}
        />
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  composer: {
    gap: 10,
    paddingHorizontal: SCREEN_PADDING,
    paddingVertical: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  toolbar: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    rowGap: SPACING.xs,
  },
  inputRow: { flexDirection: "row", alignItems: "flex-end", gap: 10 },
  input: {
    flex: 1,
    minHeight: INPUT_MIN_HEIGHT,
    paddingHorizontal: 18,
    paddingVertical: 11,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  invalidInput: { borderColor: colors.danger },
}));
