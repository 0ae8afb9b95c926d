import { type ReactNode, useState } from "react";
import { formatDuration } from "../../domain/dateFormat";
import { useOpenSupportSheet } from "../../hooks/useOverlays";
import {
  useDisablePasscode,
  useRemainingRetryDelaySec,
  useVerifyPasscode,
} from "../../hooks/usePasscode";
import { PasswordConfirmation } from "../auth/PasswordConfirmation";
import { ScreenOverlay } from "../ui/ScreenOverlay";
import { TextLink } from "../ui/TextLink";
import { PasscodePrompt } from "./PasscodePrompt";

interface PasscodeVerificationProps {
  hint: string;
  onVerified: () => void;
  /** Called after the account password has turned the passcode off. */
  onReset?: () => void;
  onBack?: () => void;
}

export function PasscodeVerification({
  hint,
  onVerified,
  onReset,
  onBack,
}: PasscodeVerificationProps): ReactNode {
  const openSupportSheet = useOpenSupportSheet();
  const verifyPasscode = useVerifyPasscode();
  const disablePasscode = useDisablePasscode();
  const retryDelaySec = useRemainingRetryDelaySec();
  const [isResetting, setIsResetting] = useState(false);
  const isDelayed = retryDelaySec > 0;
  const isRejected = verifyPasscode.data === false && !isDelayed;

  function handleVerificationResult(isCorrect: boolean): void {
    if (isCorrect) onVerified();
  }

  if (isResetting) {
    const cancelReset = (): void => setIsResetting(false);
    return (
      <ScreenOverlay onBack={cancelReset}>
        <PasswordConfirmation
          title="Reset your passcode"
          description="Enter your account password to turn the passcode off. Your writing stays as it is."
          onConfirmed={() => disablePasscode.mutate(undefined, { onSuccess: onReset })}
          onCancel={cancelReset}
        />
      </ScreenOverlay>
    );
  }

  return (
    <PasscodePrompt
      title={isDelayed ? "Too many tries" : "Enter your passcode"}
      hint={isDelayed ? `Try again in ${formatDuration(retryDelaySec)}` : hint}
      error={isRejected ? "Incorrect passcode" : undefined}
      isDisabled={isDelayed || verifyPasscode.isPending}
      onSubmit={(passcode) =>
        verifyPasscode.mutate(passcode, { onSuccess: handleVerificationResult })
      }
      onBack={onBack}
      links={
        <>
          <TextLink label="Forgotten passcode?" onPress={() => setIsResetting(true)} />
          <TextLink label="Get support" onPress={openSupportSheet} />
        </>
      }
    />
  );
}
