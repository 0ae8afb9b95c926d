import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { AlternativePrompt } from "../../components/auth/AlternativePrompt";
import { SignInFlow } from "../../components/auth/SignInFlow";
import { PageHeading } from "../../components/ui/PageHeading";
import { useGoBack } from "../../hooks/useBackNavigation";

export default function SignInScreen(): ReactNode {
  const router = useRouter();
  const goBack = useGoBack();
  return (
    <SignInFlow
      heading={
        <PageHeading
          icon="moon"
          title="Welcome back"
          description="Sign in with your email and password."
        />
      }
      submitLabel="Sign in"
      onBack={goBack}
    >
      <AlternativePrompt
        question="New to Stillmere?"
        label="Create an account"
        onPress={() => router.replace("/sign-up")}
      />
    </SignInFlow>
  );
}
