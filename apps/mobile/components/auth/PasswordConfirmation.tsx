import type { ReactNode } from "react";
import { useAccount } from "../../context/AccountContext";
import { PageHeading } from "../ui/PageHeading";
import { SignInFlow } from "./SignInFlow";

interface PasswordConfirmationProps {
  title: string;
  description: string;
  onConfirmed: () => void;
  onCancel: () => void;
}

/** A screen that checks or resets the open account's password, and renews its token. */
export function PasswordConfirmation({
  title,
  description,
  onConfirmed,
  onCancel,
}: PasswordConfirmationProps): ReactNode {
  const account = useAccount();

  function handleSignedIn(userId: string): void {
    // After a deletion, the same address can belong to a new account.
    if (userId === account.userId) onConfirmed();
  }

  return (
    <SignInFlow
      heading={<PageHeading icon="lock-closed" title={title} description={description} />}
      submitLabel="Continue"
      fixedEmail={account.email}
      onSignedIn={handleSignedIn}
      onBack={onCancel}
    />
  );
}
