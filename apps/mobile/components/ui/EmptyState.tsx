import { Image } from "expo-image";
import type { ReactNode } from "react";
import { View } from "react-native";
import { ARTWORK, type ArtworkName } from "../../constants/artwork";
import { RADIUS, SPACING } from "../../constants/tokens";
import { createStylesHook } from "../../context/PaletteContext";
import { useScaledWindow } from "../../hooks/useScaledWindow";
import { Button, type ButtonProps } from "./Button";
import { CenteredHeading } from "./CenteredHeading";
import { FadeIn } from "./FadeIn";

const ARTWORK_HEIGHT_FRACTION = 0.22;

export interface EmptyStateProps {
  artwork: ArtworkName;
  title: string;
  message: string;
  action?: ButtonProps;
}

/** Fills and centres in its parent, which should scroll on a small phone. */
export function EmptyState({
  artwork,
  title,
  message,
  action,
}: EmptyStateProps): ReactNode {
  const styles = useStyles();
  const size = Math.round(useScaledWindow().height * ARTWORK_HEIGHT_FRACTION);
  return (
    <FadeIn entrance="screen" style={styles.container}>
      <View style={styles.ring}>
        <View style={styles.ring}>
          <Image
            source={ARTWORK[artwork]}
            style={[styles.artwork, { width: size, height: size }]}
          />
        </View>
      </View>
      <CenteredHeading title={title} titleVariant="heading" message={message} />
      {action && <Button {...action} style={styles.action} />}
    </FadeIn>
  );
}

interface LoadErrorStateProps {
  onRetry: () => void;
  message?: string;
}

export function LoadErrorState({
  onRetry,
  message = "Nothing was lost. Please try again.",
}: LoadErrorStateProps): ReactNode {
  return (
    <EmptyState
      artwork="rain"
      title="This didn't load"
      message={message}
      action={{ label: "Try again", icon: "refresh", onPress: onRetry }}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xl,
    paddingVertical: SPACING.lg,
  },
  ring: {
    padding: 14,
    borderRadius: RADIUS.pill,
    backgroundColor: `${colors.primary}0F`,
  },
  artwork: { borderRadius: RADIUS.pill },
  action: { paddingHorizontal: 28 },
}));
