import { showToast } from "../services/overlays";
import { type Mutation, useAccountMutation } from "./useAccountMutation";

export function useCopyText(): Mutation<string> {
  return useAccountMutation(async ({ runtime }, text: string) => {
    await runtime.dependencies.clipboard.copyText(text);
    showToast(runtime, "Copied");
  });
}
