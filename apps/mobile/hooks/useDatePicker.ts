import { type ComponentType, useState } from "react";
import type { CalendarProps, DatePickerOptions } from "../adapters/datePicker";
import { useDependencies } from "../context/RuntimeContext";
import { useAccountMutation } from "./useAccountMutation";

interface DatePickerControls {
  /** The view for the caller to show. It is null while closed, and where a dialog opens instead. */
  Calendar: ComponentType<CalendarProps> | null;
  open: () => void;
  close: () => void;
}

export function useDatePicker(options: DatePickerOptions): DatePickerControls {
  const { datePicker } = useDependencies();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const { mutate: openPicker } = useAccountMutation(() =>
    datePicker.kind === "dialog"
      ? datePicker.openDialog(options)
      : setIsCalendarOpen(true),
  );

  return {
    Calendar: datePicker.kind === "inline" && isCalendarOpen ? datePicker.Calendar : null,
    open: openPicker,
    close: () => setIsCalendarOpen(false),
  };
}
