import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constants/tokens";
import { useHasPasscode } from "../../hooks/usePasscode";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { IconTile } from "../ui/IconTile";
import { ListGroup } from "../ui/ListGroup";
import { NavigationBar } from "../ui/NavigationBar";
import { PageHeading } from "../ui/PageHeading";
import { ScrollScreen } from "../ui/ScrollScreen";

const PASSCODE_FACTS = [
  {
    icon: "time",
    title: "Locks by itself",
    detail: "On opening, and after a minute away.",
  },
  {
    icon: "eye-off",
    title: "Hides your writing",
    detail: "Nothing shows in the app switcher.",
  },
  {
    icon: "heart",
    title: "Keeps support open",
    detail: "Helplines and breathing need no passcode.",
  },
  {
    icon: "key",
    title: "Can be reset",
    detail: "With your account password, while online.",
  },
] as const;

interface PasscodeOverviewProps {
  onCreate: () => void;
  onChange: () => void;
  onDisable: () => void;
}

export function PasscodeOverview({
  onCreate,
  onChange,
  onDisable,
}: PasscodeOverviewProps): ReactNode {
  const hasPasscode = useHasPasscode();
  const actions = hasPasscode ? (
    <>
      <Button label="Change passcode" onPress={onChange} />
      <Button label="Turn off passcode" variant="plain" onPress={onDisable} />
    </>
  ) : (
    <Button label="Set a passcode" onPress={onCreate} />
  );

  return (
    <ScrollScreen header={<NavigationBar />} footer={actions}>
      <PageHeading
        icon={hasPasscode ? "lock-closed" : "lock-open"}
        title={hasPasscode ? "Your passcode is on" : "Add a passcode"}
        description="It keeps your writing private, even when someone else has your phone."
      />
      <ListGroup>
        {PASSCODE_FACTS.map(({ icon, title, detail }) => (
          <View key={title} accessible style={styles.fact}>
            <IconTile icon={icon} size={34} />
            <View style={styles.factText}>
              <AppText variant="bodyStrong">{title}</AppText>
              <AppText variant="caption" color="textMuted">
                {detail}
              </AppText>
            </View>
          </View>
        ))}
      </ListGroup>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  fact: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  factText: { flex: 1 },
});
