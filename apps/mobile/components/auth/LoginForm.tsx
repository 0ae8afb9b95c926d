import type { ReactNode } from "react";
import { Controller, type UseFormReturn } from "react-hook-form";
import { type Login, PASSWORD_REQUIREMENT } from "../../domain/auth/login";
import { describeError, hasErrorCode } from "../../domain/requestError";
import type { Mutation } from "../../hooks/useAccountMutation";
import { Button } from "../ui/Button";
import { InlineError } from "../ui/InlineError";
import { NavigationBar } from "../ui/NavigationBar";
import { ScrollScreen } from "../ui/ScrollScreen";
import { EmailField } from "./EmailField";
import { PasswordField } from "./PasswordField";

const NEW_PASSWORD_PROPS = {
  autoComplete: "new-password",
  hint: PASSWORD_REQUIREMENT,
} as const;

const PASSWORD_FIELD_PROPS = {
  signIn: { label: "Password" },
  signUp: { label: "Password", ...NEW_PASSWORD_PROPS },
  passwordReset: { label: "New password", ...NEW_PASSWORD_PROPS },
};

export interface LoginFormProps {
  form: UseFormReturn<Login>;
  purpose: keyof typeof PASSWORD_FIELD_PROPS;
  heading: ReactNode;
  submitLabel: string;
  /** The state of the request that `onSubmit` starts. */
  mutation: Pick<Mutation, "isPending" | "error" | "reset">;
  onSubmit: (login: Login) => void;
  onBack: () => void;
  isEmailFixed?: boolean;
  /** Shown below the fields. */
  children?: ReactNode;
}

export function LoginForm({
  form,
  purpose,
  heading,
  submitLabel,
  mutation: { isPending, error, reset },
  onSubmit,
  onBack,
  isEmailFixed = false,
  children,
}: LoginFormProps): ReactNode {
  const refusalMessage = hasErrorCode(error, "credentials_invalid")
    ? describeError(error)
    : undefined;

  function handleSubmit(): void {
    if (!isPending) void form.handleSubmit((login) => onSubmit(login))();
  }

  function clearRequestError(): void {
    if (error) reset();
  }

  return (
    <ScrollScreen
      header={<NavigationBar onDismiss={onBack} />}
      footer={
        <>
          {error && !refusalMessage && <InlineError message={describeError(error)} />}
          <Button label={submitLabel} isBusy={isPending} onPress={handleSubmit} />
        </>
      }
    >
      {heading}
      <Controller
        control={form.control}
        name="email"
        render={({ field, fieldState }) => (
          <EmailField
            ref={field.ref}
            value={field.value}
            error={fieldState.error?.message}
            readOnly={isEmailFixed}
            onChangeText={(email) => {
              clearRequestError();
              field.onChange(email);
            }}
            onSubmitEditing={() => form.setFocus("password")}
          />
        )}
      />
      <Controller
        control={form.control}
        name="password"
        render={({ field, fieldState }) => (
          <PasswordField
            {...PASSWORD_FIELD_PROPS[purpose]}
            ref={field.ref}
            value={field.value}
            error={fieldState.error?.message ?? refusalMessage}
            enterKeyHint="done"
            onChangeText={(password) => {
              clearRequestError();
              field.onChange(password);
            }}
            onSubmitEditing={handleSubmit}
          />
        )}
      />
      {children}
    </ScrollScreen>
  );
}
