import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { usePreferencesFormContext } from "../../hooks/usePreferencesForm";
import { PageHeading } from "../ui/PageHeading";
import { TextField } from "../ui/TextField";
import { GreetingPreview } from "./GreetingPreview";

interface NameEditorProps {
  onSubmit: () => void;
}

export function NameEditor({ onSubmit }: NameEditorProps): ReactNode {
  const { control } = usePreferencesFormContext();
  const { field, fieldState } = useController({ control, name: "displayName" });
  return (
    <>
      <PageHeading
        title="What should we call you?"
        description="A first name, a nickname or nothing at all."
      />
      <TextField
        label="Name (optional)"
        hint="Only for your greeting. It stays on this phone."
        value={field.value}
        error={fieldState.error?.message}
        autoCapitalize="words"
        autoComplete="given-name"
        autoCorrect={false}
        enterKeyHint="done"
        onChangeText={field.onChange}
        onSubmitEditing={() => onSubmit()}
      />
      <GreetingPreview displayName={field.value.trim()} />
    </>
  );
}
