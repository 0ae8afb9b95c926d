import type { AppRuntime } from "../runtime";

export function removeTemporaryExports(_: AppRuntime): void {}
