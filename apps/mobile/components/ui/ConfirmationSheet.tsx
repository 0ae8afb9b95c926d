import type { ReactNode } from "react";
import { Button } from "./Button";
import type { IconName } from "./Icon";
import { IconTile } from "./IconTile";
import { Sheet, type SheetProps } from "./Sheet";

interface ConfirmationSheetProps extends Pick<
  SheetProps,
  "isOpen" | "onClose" | "title"
> {
  /** Says what will be lost. */
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  icon?: IconName;
  tone?: "danger" | "primary";
  isBusy?: boolean;
  children?: ReactNode;
}

export function ConfirmationSheet({
  confirmLabel,
  onConfirm,
  icon = "trash",
  tone = "danger",
  isBusy,
  children,
  ...sheetProps
}: ConfirmationSheetProps): ReactNode {
  return (
    <Sheet {...sheetProps} illustration={<IconTile icon={icon} tone={tone} />}>
      {children}
      <Button label={confirmLabel} variant={tone} isBusy={isBusy} onPress={onConfirm} />
      <Button label="Cancel" variant="plain" onPress={sheetProps.onClose} />
    </Sheet>
  );
}
