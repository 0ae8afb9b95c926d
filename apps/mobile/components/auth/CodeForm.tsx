import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constants/tokens";
import {
  CODE_LENGTH,
  type CodeDelivery,
  isCodeComplete,
} from "../../domain/auth/verificationCode";
import { describeError, hasErrorCode } from "../../domain/requestError";
import { useSubmitCode } from "../../hooks/useAuthentication";
import { useBackButtonHandler } from "../../hooks/useBackNavigation";
import { useShowToast } from "../../hooks/useOverlays";
import type { CodeRequest } from "../../services/auth/authentication";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { InlineError } from "../ui/InlineError";
import { NavigationBar } from "../ui/NavigationBar";
import { PageHeading } from "../ui/PageHeading";
import { ScrollScreen } from "../ui/ScrollScreen";
import { CodeInput } from "./CodeInput";
import { ResendControl } from "./ResendControl";

const MISSING_CODE_HINTS = {
  signUp:
    "No code? Look in your spam folder. If this address already has an account, the email will say so, and you can go back and sign in instead.",
  passwordReset:
    "No code? Look in your spam folder. If no account uses this address, the email will say so.",
};

interface CodeFormProps {
  request: CodeRequest;
  initialDelivery: CodeDelivery;
  onSignedIn?: (userId: string) => void;
  onBack: () => void;
}

export function CodeForm({
  request,
  initialDelivery,
  onSignedIn,
  onBack,
}: CodeFormProps): ReactNode {
  const showToast = useShowToast();
  const { mutate, reset, isPending, error } = useSubmitCode();
  const [delivery, setDelivery] = useState(initialDelivery);
  const [code, setCode] = useState("");
  useBackButtonHandler(onBack);

  function handleCodeChange(newCode: string): void {
    if (isPending || newCode === code) return;
    setCode(newCode);
    if (isCodeComplete(newCode)) handleSubmit(newCode);
    else reset();
  }

  function handleSubmit(completeCode: string): void {
    mutate({ ...request, code: completeCode }, { onSuccess: onSignedIn });
  }

  function handleDelivery(newDelivery: CodeDelivery): void {
    setDelivery(newDelivery);
    if (newDelivery.status === "deferred") return;
    handleCodeChange("");
    showToast("We sent a new code. Only the newest one works.");
  }

  return (
    <ScrollScreen
      header={<NavigationBar onDismiss={onBack} />}
      footer={
        <Button
          label="Verify"
          isDisabled={!isCodeComplete(code)}
          isBusy={isPending}
          onPress={() => handleSubmit(code)}
        />
      }
    >
      <PageHeading
        icon="mail"
        title="Check your email"
        description={
          <DeliveryDescription email={request.email} status={delivery.status} />
        }
      />
      <View style={styles.code}>
        <CodeInput
          code={code}
          hasError={hasErrorCode(error, "code_invalid")}
          onChange={handleCodeChange}
        />
        <View>
          {error && <InlineError message={describeError(error)} />}
          <ResendControl
            request={request}
            delivery={delivery}
            onDelivery={handleDelivery}
          />
        </View>
      </View>
      <AppText variant="caption" color="textMuted">
        {MISSING_CODE_HINTS[request.purpose]}
      </AppText>
    </ScrollScreen>
  );
}

interface DeliveryDescriptionProps {
  email: string;
  status: CodeDelivery["status"];
}

function DeliveryDescription({ email, status }: DeliveryDescriptionProps): ReactNode {
  const recipient = <AppText variant="bodyStrong">{email}</AppText>;
  return status === "sent" ? (
    <>
      We sent a {CODE_LENGTH}-digit code to {recipient}. It works for 10 minutes.
    </>
  ) : (
    <>
      A new code for {recipient} follows shortly. Until then your last one still works, if
      you kept the same password.
    </>
  );
}

const styles = StyleSheet.create({
  code: { flexGrow: 1, gap: SPACING.md },
});
