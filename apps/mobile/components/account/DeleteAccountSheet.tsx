import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { describeError, hasErrorCode } from "../../domain/requestError";
import { useExportBackup } from "../../hooks/useBackup";
import { useIsOnline } from "../../hooks/useDevice";
import { useOpenStoreSubscriptions } from "../../hooks/useEntitlement";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { IconTile } from "../ui/IconTile";
import { InlineError } from "../ui/InlineError";
import { Sheet, type SheetProps } from "../ui/Sheet";

const OFFLINE_MESSAGE = "Offline. Connect to delete your account from our server.";

function describeFailure(error: Error): string {
  return hasErrorCode(error, "offline", "timeout", "internal_error")
    ? "We couldn't confirm the deletion, so your writing is still here. If it did go through, your writing is erased when Stillmere next opens."
    : describeError(error);
}

interface DeleteAccountSheetProps extends Pick<SheetProps, "isOpen" | "onClose"> {
  isDeleting: boolean;
  error: Error | null;
  onConfirm: () => void;
}

export function DeleteAccountSheet({
  isOpen,
  onClose,
  isDeleting,
  error,
  onConfirm,
}: DeleteAccountSheetProps): ReactNode {
  const router = useRouter();
  const isOnline = useIsOnline();
  const backup = useExportBackup();
  const openStoreSubscriptions = useOpenStoreSubscriptions();
  const errorMessage = isOnline ? error && describeFailure(error) : OFFLINE_MESSAGE;

  function handleClose(): void {
    backup.cancelExport();
    onClose();
  }

  function handleSignInAgain(): void {
    handleClose();
    router.navigate("/reauthenticate");
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={handleClose}
      illustration={<IconTile icon="person-remove" tone="danger" />}
      title="Delete your account?"
      message="Your account, conversations, dreams, notes and downloads will be gone for good."
    >
      <Banner
        icon="card"
        message="Store billing continues until you cancel."
        action={{ label: "Manage", onPress: openStoreSubscriptions.mutate }}
      />
      {errorMessage && <InlineError message={errorMessage} />}
      <Button
        label={backup.progressLabel ?? "Export my data first"}
        icon="share"
        variant="soft"
        isBusy={backup.isPending}
        isDisabled={isDeleting}
        onPress={backup.startExport}
      />
      {hasErrorCode(error, "token_expired", "token_invalid") ? (
        <Button label="Sign in again" onPress={handleSignInAgain} />
      ) : (
        <Button
          label="Delete account"
          variant="danger"
          isBusy={isDeleting}
          isDisabled={!isOnline || backup.isPending}
          onPress={onConfirm}
        />
      )}
      <Button
        label="Cancel"
        variant="plain"
        isDisabled={isDeleting}
        onPress={handleClose}
      />
    </Sheet>
  );
}
