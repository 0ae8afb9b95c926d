import { useMutation } from "@tanstack/react-query";
import { useRuntime } from "../context/RuntimeContext";
import type { Login } from "../domain/auth/login";
import type { CodeDelivery } from "../domain/auth/verificationCode";
import {
  type CodeRequest,
  type CodeSubmission,
  requestCode,
  signInWithPassword,
  submitCode,
} from "../services/auth/authentication";
import type { AppRuntime } from "../services/runtime";
import type { Mutation } from "./useAccountMutation";

export function useSignIn(): Mutation<Login, string> {
  return useAuthenticationMutation(signInWithPassword);
}

export function useRequestCode(): Mutation<CodeRequest, CodeDelivery> {
  return useAuthenticationMutation(requestCode);
}

export function useSubmitCode(): Mutation<CodeSubmission, string> {
  return useAuthenticationMutation(submitCode);
}

function useAuthenticationMutation<Input, Result>(
  service: (runtime: AppRuntime, input: Input) => Promise<Result>,
): Mutation<Input, Result> {
  const runtime = useRuntime();
  return useMutation({
    mutationFn: (input: Input) => service(runtime, input),
    meta: { showsErrorInline: true },
    // The input holds a password, which must not stay in the cache after the screen closes.
    gcTime: 0,
  });
}
