import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constants/tokens";
import type { PlanEntryKind, SupportPlanEntry } from "../../domain/support/supportPlan";
import { useHasWidthForDecoration } from "../../hooks/useScaledWindow";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { IconTile } from "../ui/IconTile";
import { ListGroup } from "../ui/ListGroup";
import { PlanEntryRow } from "./PlanEntryRow";
import { PLAN_SECTIONS } from "./planSections";

interface PlanSectionProps {
  kind: PlanEntryKind;
  entries: SupportPlanEntry[];
}

export function PlanSection({ kind, entries }: PlanSectionProps): ReactNode {
  const router = useRouter();
  const showsIcon = useHasWidthForDecoration();
  const { icon, tone, title, prompt, addLabel } = PLAN_SECTIONS[kind];

  function openEditor(params: { kind: PlanEntryKind; id?: string }): void {
    router.navigate({ pathname: "/support-plan/edit", params });
  }

  return (
    <ListGroup>
      <View style={styles.header}>
        {showsIcon && <IconTile icon={icon} tone={tone} />}
        <View style={styles.headerText}>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          {entries.length === 0 && (
            <AppText variant="caption" color="textMuted">
              {prompt}
            </AppText>
          )}
        </View>
      </View>
      {entries.map((entry) => (
        <PlanEntryRow
          key={entry.id}
          entry={entry}
          onEdit={() => openEditor({ kind, id: entry.id })}
        />
      ))}
      <Button
        variant="plain"
        icon="add"
        label={addLabel}
        onPress={() => openEditor({ kind })}
        style={styles.addButton}
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingVertical: 14,
  },
  headerText: { flex: 1 },
  addButton: { minHeight: 52, justifyContent: "flex-start", paddingHorizontal: 0 },
});
