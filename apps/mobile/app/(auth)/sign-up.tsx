import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { AlternativePrompt } from "../../components/auth/AlternativePrompt";
import { EmailVerificationFlow } from "../../components/auth/EmailVerificationFlow";
import { TermsAgreement } from "../../components/auth/TermsAgreement";
import { PageHeading } from "../../components/ui/PageHeading";
import { useGoBack } from "../../hooks/useBackNavigation";

export default function SignUpScreen(): ReactNode {
  const router = useRouter();
  const goBack = useGoBack();
  return (
    <EmailVerificationFlow
      purpose="signUp"
      heading={
        <PageHeading
          icon="leaf"
          title="Create your account"
          description="Just an email and a password. Your writing is kept on this phone."
        />
      }
      submitLabel="Create account"
      onBack={goBack}
    >
      <TermsAgreement />
      <AlternativePrompt
        question="Already have an account?"
        label="Sign in"
        onPress={() => router.replace("/sign-in")}
      />
    </EmailVerificationFlow>
  );
}
