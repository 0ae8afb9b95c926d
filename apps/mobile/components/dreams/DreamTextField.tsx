import type { ComponentProps, ReactNode } from "react";
import { useController } from "react-hook-form";
import { DREAM_LIMITS } from "../../domain/dreams/dreamForm";
import type { DreamForm } from "../../hooks/useDreamEditor";
import { TextField } from "../ui/TextField";

/** An optional field shows its counter from this fraction of its limit. */
const COUNTER_THRESHOLD = 0.75;

interface DreamTextFieldProps extends Omit<ComponentProps<typeof TextField>, "value"> {
  control: DreamForm["control"];
  name: keyof typeof DREAM_LIMITS;
}

export function DreamTextField({
  control,
  name,
  ...fieldProps
}: DreamTextFieldProps): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const limit = DREAM_LIMITS[name];
  const hasCounter = name === "description" || value.length >= limit * COUNTER_THRESHOLD;
  return (
    <TextField
      {...fieldProps}
      ref={ref}
      value={value}
      onChangeText={onChange}
      error={fieldState.error?.message}
      characterLimit={hasCounter ? limit : undefined}
    />
  );
}
