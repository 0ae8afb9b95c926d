import type { ReactNode } from "react";
import { FormProvider } from "react-hook-form";
import { NestedStack } from "../../components/shell/NestedStack";
import { DEFAULT_PREFERENCES } from "../../domain/profile/profile";
import { usePreferencesForm } from "../../hooks/usePreferencesForm";

/** The three steps edit one form, and the last one saves it. */
export default function OnboardingStack(): ReactNode {
  const form = usePreferencesForm(DEFAULT_PREFERENCES);
  return (
    <FormProvider {...form}>
      <NestedStack />
    </FormProvider>
  );
}
