import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, useFormContext, type UseFormReturn } from "react-hook-form";
import {
  preferencesFormSchema,
  type PreferencesFormValues,
  type ProfilePreferences,
} from "../domain/profile/profile";

type PreferencesForm = UseFormReturn<PreferencesFormValues, unknown, ProfilePreferences>;

export function usePreferencesForm(preferences: ProfilePreferences): PreferencesForm {
  const { displayName, intentions, wakeHour, sleepHour } = preferences;
  return useForm({
    resolver: zodResolver(preferencesFormSchema),
    mode: "onChange",
    defaultValues: { displayName: displayName ?? "", intentions, wakeHour, sleepHour },
  });
}

/** Returns the result of `usePreferencesForm` from the nearest `FormProvider`. */
export function usePreferencesFormContext(): PreferencesForm {
  return useFormContext();
}
