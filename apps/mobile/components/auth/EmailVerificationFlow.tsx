import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { newLoginSchema } from "../../domain/auth/login";
import type { CodePurpose } from "../../domain/auth/verificationCode";
import { useRequestCode } from "../../hooks/useAuthentication";
import { CodeForm } from "./CodeForm";
import { LoginForm, type LoginFormProps } from "./LoginForm";

interface EmailVerificationFlowProps extends Omit<
  LoginFormProps,
  "form" | "mutation" | "onSubmit"
> {
  purpose: CodePurpose;
  initialEmail?: string;
  onSignedIn?: (userId: string) => void;
}

/**
 * Takes an email address and a new password, then the mailed code. The steps are not routes,
 * so the password never enters the navigation state.
 */
export function EmailVerificationFlow({
  purpose,
  initialEmail = "",
  onSignedIn,
  ...formProps
}: EmailVerificationFlowProps): ReactNode {
  const requestCode = useRequestCode();
  const form = useForm({
    resolver: zodResolver(newLoginSchema),
    defaultValues: { email: initialEmail, password: "" },
  });

  if (requestCode.isSuccess) {
    return (
      <CodeForm
        request={requestCode.variables}
        initialDelivery={requestCode.data}
        onSignedIn={onSignedIn}
        onBack={requestCode.reset}
      />
    );
  }
  return (
    <LoginForm
      {...formProps}
      form={form}
      purpose={purpose}
      mutation={requestCode}
      onSubmit={(login) => requestCode.mutate({ ...login, purpose })}
    />
  );
}
