import type { PlaybackConditions } from "../../domain/meditate/meditation";
import { isSubscriber } from "../billing/entitlement";
import { isDeviceOnline } from "../deviceEvents";
import type { Account } from "../runtime";

export function getPlaybackConditions(account: Account): PlaybackConditions {
  return {
    isSubscriber: isSubscriber(account),
    isOnline: isDeviceOnline(account.runtime),
    files: account.stores.downloads.getState().files,
  };
}
