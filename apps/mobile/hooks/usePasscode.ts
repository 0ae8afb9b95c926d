import { useEffect, useSyncExternalStore } from "react";
import { useAccount } from "../context/AccountContext";
import { useRuntime } from "../context/RuntimeContext";
import { runInBackground } from "../services/errorReporting";
import {
  disablePasscode,
  getRemainingRetryDelaySec,
  setPasscode,
  verifyPasscode,
} from "../services/passcode/passcode";
import { unlockApp } from "../services/passcode/passcodeLock";
import { subscribeToClock } from "./externalStore";
import { type Mutation, useAccountMutation } from "./useAccountMutation";
import { useOptionalAccountState } from "./useSession";

export function useHasPasscode(): boolean {
  const record = useOptionalAccountState(
    ({ stores }) => stores.passcode,
    (state) => state.record,
  );
  return record !== null;
}

export function useIsLocked(): boolean {
  const isLocked = useOptionalAccountState(
    ({ stores }) => stores.passcode,
    (state) => state.isLocked,
  );
  return isLocked ?? false;
}

export function useRemainingRetryDelaySec(): number {
  const account = useAccount();
  return useSyncExternalStore(subscribeToClock, () => getRemainingRetryDelaySec(account));
}

export function useAppSwitcherProtection(isEnabled: boolean): void {
  const runtime = useRuntime();
  useEffect(() => {
    if (!isEnabled) return;
    const { screenPrivacy } = runtime.dependencies;
    runInBackground(runtime, screenPrivacy.enableProtection());
    return () => runInBackground(runtime, screenPrivacy.disableProtection());
  }, [isEnabled, runtime]);
}

export function useUnlockApp(): () => void {
  const account = useAccount();
  return () => unlockApp(account);
}

export function useSetPasscode(): Mutation<string> {
  return useAccountMutation(setPasscode);
}

export function useVerifyPasscode(): Mutation<string, boolean> {
  return useAccountMutation(verifyPasscode);
}

export function useDisablePasscode(): Mutation {
  return useAccountMutation(disablePasscode);
}
