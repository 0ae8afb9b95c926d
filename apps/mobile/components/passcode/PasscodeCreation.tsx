import { type ReactNode, useState } from "react";
import { PASSCODE_LENGTH } from "../../domain/passcode/passcode";
import { useSetPasscode } from "../../hooks/usePasscode";
import { PasscodePrompt } from "./PasscodePrompt";

interface PasscodeCreationProps {
  /** Called after the passcode is saved, or when the user goes back. */
  onClose: () => void;
}

export function PasscodeCreation({ onClose }: PasscodeCreationProps): ReactNode {
  const setPasscode = useSetPasscode();
  const [firstEntry, setFirstEntry] = useState<string | null>(null);
  const [hasMismatch, setHasMismatch] = useState(false);
  const isConfirming = firstEntry !== null;

  function handleFirstEntry(passcode: string): void {
    setFirstEntry(passcode);
    setHasMismatch(false);
  }

  function handleSecondEntry(passcode: string): void {
    if (passcode === firstEntry) {
      setPasscode.mutate(passcode, { onSuccess: onClose });
      return;
    }
    setFirstEntry(null);
    setHasMismatch(true);
  }

  return (
    <PasscodePrompt
      title={isConfirming ? "Enter it once more" : "Choose a passcode"}
      hint={
        isConfirming ? "Just to be sure" : `${PASSCODE_LENGTH} digits that only you know`
      }
      error={hasMismatch ? "Those didn't match. Start again." : undefined}
      isDisabled={setPasscode.isPending}
      onSubmit={isConfirming ? handleSecondEntry : handleFirstEntry}
      onBack={onClose}
    />
  );
}
