import DateTimePicker, {
  DateTimePickerAndroid,
} from "@react-native-community/datetimepicker";
import type { ComponentType, ReactNode } from "react";
import { Platform, StyleSheet } from "react-native";

export interface DatePickerOptions {
  value: Date;
  maximumDate: Date;
  onChange: (date: Date) => void;
}

export interface CalendarProps extends DatePickerOptions {
  accentColor: string;
  colorScheme: "light" | "dark";
}

/** Android's picker is a system dialog. The picker of iOS is a view that the app places. */
export type DatePicker =
  | { kind: "dialog"; openDialog(options: DatePickerOptions): Promise<void> }
  | { kind: "inline"; Calendar: ComponentType<CalendarProps> };

// The library's Android component reopens the dialog whenever a callback prop changes.
export function openDialog({
  value,
  maximumDate,
  onChange,
}: DatePickerOptions): Promise<void> {
  return new Promise((resolve, reject) => {
    DateTimePickerAndroid.open({
      mode: "date",
      value,
      maximumDate,
      onValueChange(_event, date) {
        onChange(date);
        resolve();
      },
      onDismiss: resolve,
      onError: reject,
    });
  });
}

export function Calendar({
  onChange,
  colorScheme,
  ...pickerProps
}: CalendarProps): ReactNode {
  return (
    <DateTimePicker
      {...pickerProps}
      mode="date"
      display="inline"
      themeVariant={colorScheme}
      onValueChange={(_event, date) => onChange(date)}
      style={styles.calendar}
    />
  );
}

export const deviceDatePicker: DatePicker =
  Platform.OS === "android"
    ? { kind: "dialog", openDialog }
    : { kind: "inline", Calendar };

const styles = StyleSheet.create({
  // The native view sets its own width, so its parent cannot stretch it.
  calendar: { alignSelf: "center" },
});
