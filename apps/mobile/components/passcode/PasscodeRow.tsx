import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useHasPasscode } from "../../hooks/usePasscode";
import { ListRow } from "../ui/ListRow";

export function PasscodeRow(): ReactNode {
  const router = useRouter();
  return (
    <ListRow
      icon="lock-closed"
      label="Passcode"
      value={useHasPasscode() ? "On" : "Off"}
      onPress={() => router.navigate("/settings/passcode")}
    />
  );
}
