import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useOpenSupportSheet } from "../../hooks/useOverlays";
import { ListGroup } from "../ui/ListGroup";
import { ListRow } from "../ui/ListRow";
import { Section } from "../ui/Section";

export function SupportSection(): ReactNode {
  const router = useRouter();
  const openSupportSheet = useOpenSupportSheet();
  return (
    <Section title="Support">
      <ListGroup>
        <ListRow icon="help-buoy" label="Get support now" onPress={openSupportSheet} />
        <ListRow
          icon="clipboard"
          label="My support plan"
          onPress={() => router.navigate("/support-plan")}
        />
        <ListRow
          icon="information-circle"
          label="Not medical care"
          onPress={() => router.navigate("/legal/notice")}
        />
        <ListRow
          icon="shield-checkmark"
          label="Privacy policy"
          onPress={() => router.navigate("/legal/privacy")}
        />
        <ListRow
          icon="document-text"
          label="Terms of use"
          onPress={() => router.navigate("/legal/terms")}
        />
      </ListGroup>
    </Section>
  );
}
