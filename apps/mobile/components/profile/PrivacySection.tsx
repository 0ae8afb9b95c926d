import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { ExportRow } from "../backup/ExportRow";
import { DeleteAllChatsRow } from "../companion/DeleteAllChatsRow";
import { DownloadsRow } from "../meditate/DownloadsRow";
import { MemoryRow } from "../memory/MemoryRow";
import { PasscodeRow } from "../passcode/PasscodeRow";
import { AppText } from "../ui/AppText";
import { ListGroup } from "../ui/ListGroup";
import { ListRow } from "../ui/ListRow";
import { Section } from "../ui/Section";

export function PrivacySection(): ReactNode {
  const router = useRouter();
  return (
    <Section title="Privacy and data">
      <ListGroup>
        <PasscodeRow />
        <MemoryRow />
        <DownloadsRow />
        <ExportRow />
        <ListRow
          icon="download"
          label="Restore from a file"
          onPress={() => router.navigate("/restore")}
        />
        <DeleteAllChatsRow />
      </ListGroup>
      <AppText variant="caption" color="textMuted">
        Your writing is kept only on this phone. Moving to a new phone needs an export,
        which you then restore there.
      </AppText>
    </Section>
  );
}
