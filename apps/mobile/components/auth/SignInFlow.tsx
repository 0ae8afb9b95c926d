import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactNode, useState } from "react";
import { useForm } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constants/tokens";
import { existingLoginSchema } from "../../domain/auth/login";
import { useSignIn } from "../../hooks/useAuthentication";
import { useBackButtonHandler } from "../../hooks/useBackNavigation";
import { PageHeading } from "../ui/PageHeading";
import { TextLink } from "../ui/TextLink";
import { EmailVerificationFlow } from "./EmailVerificationFlow";
import { LoginForm, type LoginFormProps } from "./LoginForm";

interface SignInFlowProps extends Pick<
  LoginFormProps,
  "heading" | "submitLabel" | "onBack" | "children"
> {
  fixedEmail?: string;
  onSignedIn?: (userId: string) => void;
}

/** The sign-in form and its password reset steps. It uses no navigation. */
export function SignInFlow({
  fixedEmail,
  onSignedIn,
  onBack,
  children,
  ...formProps
}: SignInFlowProps): ReactNode {
  const signIn = useSignIn();
  const [isResettingPassword, setIsResettingPassword] = useState(false);
  const form = useForm({
    resolver: zodResolver(existingLoginSchema),
    defaultValues: { email: fixedEmail ?? "", password: "" },
  });
  const isEmailFixed = fixedEmail !== undefined;

  function handleBack(): void {
    if (isResettingPassword) setIsResettingPassword(false);
    else onBack();
  }
  useBackButtonHandler(handleBack);

  if (isResettingPassword) {
    return (
      <EmailVerificationFlow
        purpose="passwordReset"
        heading={
          <PageHeading
            icon="key"
            title="Reset your password"
            description="Choose a new one, and we'll email you a code to confirm it. Your writing isn't affected."
          />
        }
        submitLabel="Send code"
        initialEmail={form.getValues("email")}
        isEmailFixed={isEmailFixed}
        onSignedIn={onSignedIn}
        onBack={handleBack}
      />
    );
  }
  return (
    <LoginForm
      {...formProps}
      form={form}
      purpose="signIn"
      mutation={signIn}
      isEmailFixed={isEmailFixed}
      onSubmit={(login) => signIn.mutate(login, { onSuccess: onSignedIn })}
      onBack={handleBack}
    >
      <View style={styles.resetLink}>
        <TextLink
          label="Forgotten your password?"
          onPress={() => setIsResettingPassword(true)}
        />
      </View>
      {children}
    </LoginForm>
  );
}

const styles = StyleSheet.create({
  resetLink: { alignItems: "flex-start", marginTop: -SPACING.lg },
});
