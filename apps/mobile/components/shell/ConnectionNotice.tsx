import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useIsOnline } from "../../hooks/useDevice";
import { useIsTokenRejected } from "../../hooks/useSession";
import { Banner } from "../ui/Banner";

interface ConnectionNoticeProps {
  offlineMessage?: string;
  isFullWidth?: boolean;
}

/** Says why the server cannot be used: the phone is offline, or the token was rejected. */
export function ConnectionNotice({
  offlineMessage = "Offline. You can still read and write.",
  isFullWidth,
}: ConnectionNoticeProps): ReactNode {
  const router = useRouter();
  const isOnline = useIsOnline();
  const isTokenRejected = useIsTokenRejected();

  if (!isOnline) {
    return (
      <Banner
        icon="cloud-offline-outline"
        message={offlineMessage}
        isFullWidth={isFullWidth}
      />
    );
  }
  if (!isTokenRejected) return null;
  return (
    <Banner
      icon="key-outline"
      message="Your sign-in has expired. You can still read and write."
      action={{ label: "Sign in", onPress: () => router.navigate("/reauthenticate") }}
      isFullWidth={isFullWidth}
    />
  );
}
