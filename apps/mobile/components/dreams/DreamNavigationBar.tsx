import { useRouter } from "expo-router";
import { type ReactNode, useState } from "react";
import { useIsDarkScheme } from "../../context/PaletteContext";
import { ConfirmationSheet } from "../ui/ConfirmationSheet";
import { IconButton } from "../ui/IconButton";
import { NavigationBar } from "../ui/NavigationBar";

interface DreamNavigationBarProps {
  dreamId: string;
  onDelete: () => void;
}

export function DreamNavigationBar({
  dreamId,
  onDelete,
}: DreamNavigationBarProps): ReactNode {
  const router = useRouter();
  const isDarkScheme = useIsDarkScheme();
  const [isDeleteSheetOpen, setIsDeleteSheetOpen] = useState(false);
  const variant = isDarkScheme ? "translucent" : "surface";

  return (
    <>
      <NavigationBar
        isOverArtwork={isDarkScheme}
        actions={
          <>
            <IconButton
              icon="create-outline"
              label="Edit dream"
              variant={variant}
              onPress={() => router.navigate(`/dream/edit?id=${dreamId}`)}
            />
            <IconButton
              icon="trash-outline"
              label="Delete dream"
              variant={variant}
              onPress={() => setIsDeleteSheetOpen(true)}
            />
          </>
        }
      />
      <ConfirmationSheet
        isOpen={isDeleteSheetOpen}
        onClose={() => setIsDeleteSheetOpen(false)}
        title="Delete this dream?"
        message="The dream and its reflection will be removed from this phone. Your conversations about it stay. This can't be undone."
        confirmLabel="Delete dream"
        onConfirm={onDelete}
      />
    </>
  );
}
