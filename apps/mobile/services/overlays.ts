import type { AppRuntime } from "./runtime";

export function showToast(runtime: AppRuntime, text: string): void {
  runtime.stores.overlay.setState({ toast: { text } });
  runtime.dependencies.accessibility.announce(text);
}

export function openSupportSheet(runtime: AppRuntime): void {
  runtime.stores.overlay.setState({ isSupportSheetOpen: true });
}

export function closeSupportSheet(runtime: AppRuntime): void {
  runtime.stores.overlay.setState({ isSupportSheetOpen: false });
}
