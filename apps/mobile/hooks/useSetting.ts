import { useMutation } from "@tanstack/react-query";
import { useMemo } from "react";
import { useOptionalAccount } from "../context/AccountContext";
import { parseSetting, type Setting } from "../domain/setting";
import { useOptionalAccountState } from "./useSession";

/** Reads and writes a setting of the account. While signed out, it has its default value. */
export function useSetting<Value>(
  setting: Setting<Value>,
): [Value, (value: Value) => void] {
  const account = useOptionalAccount();
  const storedValue = useOptionalAccountState(
    ({ settings }) => settings.store,
    (values) => values[setting.key],
  );
  const value = useMemo(() => parseSetting(setting, storedValue), [setting, storedValue]);
  const { mutate: setValue } = useMutation({
    mutationFn: async (newValue: Value) => account?.settings.set(setting, newValue),
  });
  return [value, setValue];
}
