import type { ReactNode } from "react";
import { type Control, useController } from "react-hook-form";
import {
  PLAN_ENTRY_MAX_LENGTH,
  type PlanEntryFormValues,
  type PlanEntryKind,
} from "../../domain/support/supportPlan";
import { Chip, ChipGroup } from "../ui/Chip";
import { Section } from "../ui/Section";
import { TextField } from "../ui/TextField";
import { PLAN_SECTIONS } from "./planSections";

interface PlanEntryFieldsProps {
  kind: PlanEntryKind;
  control: Control<PlanEntryFormValues>;
}

export function PlanEntryFields({ kind, control }: PlanEntryFieldsProps): ReactNode {
  const { fieldLabel, placeholder, suggestions } = PLAN_SECTIONS[kind];
  const text = useController({ control, name: "text" });
  const phoneNumber = useController({ control, name: "phoneNumber" });
  const textFieldProps = {
    label: fieldLabel,
    placeholder,
    value: text.field.value,
    error: text.fieldState.error?.message,
    onChangeText: text.field.onChange,
  };

  if (kind === "contact") {
    return (
      <>
        <TextField {...textFieldProps} autoCapitalize="words" />
        <TextField
          label="Phone number"
          hint="Optional. With a number, you can call in one tap."
          inputMode="tel"
          value={phoneNumber.field.value}
          error={phoneNumber.fieldState.error?.message}
          onChangeText={phoneNumber.field.onChange}
        />
      </>
    );
  }

  return (
    <>
      <TextField {...textFieldProps} multiline characterLimit={PLAN_ENTRY_MAX_LENGTH} />
      {text.field.value === "" && (
        <Section title="Ideas">
          <ChipGroup>
            {suggestions.map((suggestion) => (
              <Chip
                key={suggestion}
                label={suggestion}
                onPress={() => text.field.onChange(suggestion)}
              />
            ))}
          </ChipGroup>
        </Section>
      )}
    </>
  );
}
