import { usePathname, useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useIsLocked } from "../../hooks/usePasscode";
import { useHasProfile } from "../../hooks/useProfile";
import { useScaledWindow } from "../../hooks/useScaledWindow";
import { useSupportRegion } from "../../hooks/useSupportRegion";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { IconTile } from "../ui/IconTile";
import { ListGroup } from "../ui/ListGroup";
import { ListRow } from "../ui/ListRow";
import { SheetPanel } from "../ui/Sheet";
import { CrisisLineContact } from "./CrisisLineContact";
import { EmergencyContact } from "./EmergencyContact";

const EMERGENCY_NOTICE =
  "Stillmere can't help in an emergency. If you or someone else could be in danger, please reach a person now.";

/** In a shorter scaled window the call buttons come first, so that they need no scrolling. */
const NOTICE_FIRST_MIN_HEIGHT = 500;

interface SupportSheetProps {
  onClose: () => void;
  onBreathe: () => void;
  onChangeRegion: () => void;
}

export function SupportSheet({
  onClose,
  onBreathe,
  onChangeRegion,
}: SupportSheetProps): ReactNode {
  const router = useRouter();
  const { region } = useSupportRegion();
  const isShort = useScaledWindow().height < NOTICE_FIRST_MIN_HEIGHT;
  const isLocked = useIsLocked();
  const canOpenPlan = useHasProfile() && !isLocked;
  const isOverConversation = usePathname().startsWith("/conversation/") && !isLocked;

  function handleOpenPlan(): void {
    onClose();
    router.navigate("/support-plan");
  }

  return (
    <SheetPanel
      title="You deserve support right now"
      message={isShort ? undefined : EMERGENCY_NOTICE}
      illustration={!isShort && <IconTile icon="heart" />}
      onClose={onClose}
    >
      <EmergencyContact region={region} />
      <CrisisLineContact region={region} />
      {isShort && <AppText color="textMuted">{EMERGENCY_NOTICE}</AppText>}
      <ListGroup>
        {canOpenPlan && (
          <ListRow icon="clipboard" label="My support plan" onPress={handleOpenPlan} />
        )}
        <ListRow icon="leaf" label="Breathe for a minute" onPress={onBreathe} />
        <ListRow
          icon="location"
          label="Numbers for"
          value={region?.name ?? "Choose a region"}
          onPress={onChangeRegion}
        />
      </ListGroup>
      <Button
        variant="plain"
        label={isOverConversation ? "Return to the chat" : "Close"}
        onPress={onClose}
      />
    </SheetPanel>
  );
}
