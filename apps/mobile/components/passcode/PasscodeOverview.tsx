import type { ReactNode } from "react";
import { useHasPasscode } from "../../hooks/usePasscode";
import { Button } from "../ui/Button";
import { InfoList, type InfoRowProps } from "../ui/InfoRow";
import { NavigationBar } from "../ui/NavigationBar";
import { PageHeading } from "../ui/PageHeading";
import { ScrollScreen } from "../ui/ScrollScreen";

const PASSCODE_FACTS: InfoRowProps[] = [
  {
    icon: "time",
    title: "Locks by itself",
    message: "On opening, and after a minute away.",
  },
  {
    icon: "eye-off",
    title: "Hides your writing",
    message: "Nothing shows in the app switcher.",
  },
  {
    icon: "help-buoy",
    title: "Keeps support open",
    message: "Helplines and breathing need no passcode.",
  },
  {
    icon: "key",
    title: "Can be reset",
    message: "With your account password, while online.",
  },
];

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
      <InfoList items={PASSCODE_FACTS} />
    </ScrollScreen>
  );
}
