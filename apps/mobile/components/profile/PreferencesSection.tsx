import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { appearanceSetting } from "../../domain/appearance";
import { formatHour } from "../../domain/profile/dailyRhythm";
import { summarizeIntentions } from "../../domain/profile/profile";
import { useLocale } from "../../hooks/useDevice";
import { useProfile } from "../../hooks/useProfile";
import { useSetting } from "../../hooks/useSetting";
import { ListGroup } from "../ui/ListGroup";
import { ListRow } from "../ui/ListRow";
import { Section } from "../ui/Section";
import { COLOR_MODE_LABELS, PALETTE_LABELS } from "./appearanceLabels";

export function PreferencesSection(): ReactNode {
  const router = useRouter();
  const locale = useLocale();
  const { displayName, intentions, wakeHour, sleepHour } = useProfile();
  const [{ palette, colorMode }] = useSetting(appearanceSetting);

  return (
    <Section title="You">
      <ListGroup>
        <ListRow
          icon="person"
          label="Name"
          value={displayName ?? "Add"}
          onPress={() => router.navigate("/settings/name")}
        />
        <ListRow
          icon="compass"
          label="Intentions"
          value={summarizeIntentions(intentions) || "Add"}
          onPress={() => router.navigate("/settings/intentions")}
        />
        <ListRow
          icon="time"
          label="Wake and sleep"
          value={`${formatHour(wakeHour, locale)} – ${formatHour(sleepHour, locale)}`}
          onPress={() => router.navigate("/settings/rhythm")}
        />
        <ListRow
          icon="color-palette"
          label="Appearance"
          value={`${PALETTE_LABELS[palette]} · ${COLOR_MODE_LABELS[colorMode]}`}
          onPress={() => router.navigate("/settings/appearance")}
        />
      </ListGroup>
    </Section>
  );
}
