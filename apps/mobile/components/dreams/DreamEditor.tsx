import { useRouter } from "expo-router";
import { type ReactNode, useState } from "react";
import { useDependencies } from "../../context/RuntimeContext";
import { useGoBack } from "../../hooks/useBackNavigation";
import { useDreamEditor } from "../../hooks/useDreamEditor";
import { useInterpretDream } from "../../hooks/useDreams";
import { useShowToast } from "../../hooks/useOverlays";
import { useScaledWindow } from "../../hooks/useScaledWindow";
import type { DreamEditorSession } from "../../services/dreams/editorSession";
import { ConfirmationSheet } from "../ui/ConfirmationSheet";
import { NavigationBar } from "../ui/NavigationBar";
import { ScrollScreen } from "../ui/ScrollScreen";
import { TextLink } from "../ui/TextLink";
import { DreamEditorFooter } from "./DreamEditorFooter";
import { DreamFields } from "./DreamFields";

/** Below this scaled window height, the keyboard and a sticky footer would cover the field. */
const STICKY_FOOTER_MIN_HEIGHT = 400;

const DISCARD_DRAFT_PROMPT = {
  title: "Discard this draft?",
  message: "What you have written here will be removed, and you can start again.",
  confirmLabel: "Discard draft",
};

const DISCARD_CHANGES_PROMPT = {
  title: "Discard your changes?",
  message: "The dream goes back to how it was last saved.",
  confirmLabel: "Discard changes",
};

interface DreamEditorProps {
  session: DreamEditorSession;
}

export function DreamEditor({ session }: DreamEditorProps): ReactNode {
  const router = useRouter();
  const goBack = useGoBack();
  const showToast = useShowToast();
  const { haptics } = useDependencies();
  const { form, maximumDate, hasDraft, discardDraft, save } = useDreamEditor(session);
  const interpretDream = useInterpretDream();
  const [isDiscardSheetOpen, setIsDiscardSheetOpen] = useState(false);
  const hasStickyFooter = useScaledWindow().height >= STICKY_FOOTER_MIN_HEIGHT;
  const isNewDream = session.savedDream === null;

  function submitForm(onSuccess: () => void): void {
    haptics.playImpact();
    void form.handleSubmit((content) => save.mutate(content, { onSuccess }))();
  }

  function closeEditor(): void {
    showToast("Dream saved");
    goBack();
  }

  function openInterpretation(): void {
    const route = `/dream/${session.dreamId}` as const;
    if (isNewDream) router.replace(route);
    else router.dismissTo(route);
    interpretDream.mutate(session.dreamId);
  }

  function handleDiscard(): void {
    discardDraft();
    setIsDiscardSheetOpen(false);
  }

  const footer = (
    <DreamEditorFooter
      isDisabled={save.isPending || save.isSuccess}
      onSave={() => submitForm(closeEditor)}
      onInterpret={() => submitForm(openInterpretation)}
    />
  );

  return (
    <ScrollScreen
      header={
        <NavigationBar
          title={isNewDream ? "New dream" : "Edit dream"}
          dismissKind="close"
          actions={
            hasDraft && (
              <TextLink
                label="Discard"
                color="textMuted"
                onPress={() => setIsDiscardSheetOpen(true)}
              />
            )
          }
        />
      }
      footer={hasStickyFooter && footer}
    >
      <DreamFields
        control={form.control}
        maximumDate={maximumDate}
        isNewDream={isNewDream}
        hasDraft={hasDraft}
      />
      {!hasStickyFooter && footer}
      <ConfirmationSheet
        {...(isNewDream ? DISCARD_DRAFT_PROMPT : DISCARD_CHANGES_PROMPT)}
        isOpen={isDiscardSheetOpen}
        onClose={() => setIsDiscardSheetOpen(false)}
        onConfirm={handleDiscard}
      />
    </ScrollScreen>
  );
}
