import type { ReactNode } from "react";
import { PasswordConfirmation } from "../../components/auth/PasswordConfirmation";
import { useGoBack } from "../../hooks/useBackNavigation";

export default function ReauthenticationScreen(): ReactNode {
  const goBack = useGoBack();
  return (
    <PasswordConfirmation
      title="Sign in again"
      description="Enter your password to carry on. Your writing is just as you left it."
      onConfirmed={goBack}
      onCancel={goBack}
    />
  );
}
