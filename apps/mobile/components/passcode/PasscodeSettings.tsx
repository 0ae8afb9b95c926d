import { type ReactNode, useState } from "react";
import { useDisablePasscode } from "../../hooks/usePasscode";
import { ScreenOverlay } from "../ui/ScreenOverlay";
import { PasscodeCreation } from "./PasscodeCreation";
import { PasscodeOverview } from "./PasscodeOverview";
import { PasscodeVerification } from "./PasscodeVerification";

type Step = "overview" | "create" | "verifyToChange" | "verifyToDisable";

export function PasscodeSettings(): ReactNode {
  const disablePasscode = useDisablePasscode();
  const [step, setStep] = useState<Step>("overview");
  const showOverview = (): void => setStep("overview");
  const showCreation = (): void => setStep("create");

  if (step === "overview") {
    return (
      <PasscodeOverview
        onCreate={showCreation}
        onChange={() => setStep("verifyToChange")}
        onDisable={() => setStep("verifyToDisable")}
      />
    );
  }
  return (
    <ScreenOverlay onBack={showOverview}>
      {step === "create" && <PasscodeCreation onClose={showOverview} />}
      {step === "verifyToChange" && (
        <PasscodeVerification
          hint="Then choose a new one"
          onVerified={showCreation}
          onReset={showCreation}
          onBack={showOverview}
        />
      )}
      {step === "verifyToDisable" && (
        <PasscodeVerification
          hint="This turns it off"
          onVerified={() =>
            disablePasscode.mutate(undefined, { onSuccess: showOverview })
          }
          onReset={showOverview}
          onBack={showOverview}
        />
      )}
    </ScreenOverlay>
  );
}
