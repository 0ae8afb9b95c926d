import type * as z from "zod";

/** Describes one persisted value. Settings are not encrypted, so they hold no user text. */
export interface Setting<Value> {
  key: string;
  schema: z.ZodType<Value>;
  defaultValue: NoInfer<Value>;
}

export function defineSetting<Value>(setting: Setting<Value>): Setting<Value> {
  return setting;
}

export function parseSetting<Value>(
  setting: Setting<Value>,
  storedValue: unknown,
): Value {
  const result = setting.schema.safeParse(storedValue);
  return result.success ? result.data : setting.defaultValue;
}
