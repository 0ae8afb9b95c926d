import { endOfDay } from "date-fns/endOfDay";
import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constants/tokens";
import { useColors, useIsDarkScheme } from "../../context/PaletteContext";
import { parseCalendarDate, toCalendarDate } from "../../domain/calendarDate";
import { useDatePicker } from "../../hooks/useDatePicker";
import type { DreamForm } from "../../hooks/useDreamEditor";
import { Button } from "../ui/Button";
import { InlineError } from "../ui/InlineError";
import { ListRow } from "../ui/ListRow";
import { Sheet } from "../ui/Sheet";

interface DreamDateRowProps {
  control: DreamForm["control"];
  dateLabel: string;
  maximumDate: string;
}

export function DreamDateRow({
  control,
  dateLabel,
  maximumDate,
}: DreamDateRowProps): ReactNode {
  const { field, fieldState } = useController({ control, name: "dreamDate" });
  const accentColor = useColors().primary;
  const colorScheme = useIsDarkScheme() ? "dark" : "light";
  const options = {
    value: parseCalendarDate(field.value),
    maximumDate: endOfDay(parseCalendarDate(maximumDate)),
    onChange: (date: Date) => field.onChange(toCalendarDate(date)),
  };
  const { Calendar, open, close } = useDatePicker(options);

  return (
    <>
      <ListRow icon="calendar" label="Dream date" value={dateLabel} onPress={open} />
      {fieldState.error?.message && (
        <View style={styles.error}>
          <InlineError message={fieldState.error.message} />
        </View>
      )}
      {Calendar && (
        <Sheet isOpen title="When was this dream?" onClose={close}>
          <Calendar {...options} accentColor={accentColor} colorScheme={colorScheme} />
          <Button label="Done" onPress={close} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  error: { paddingBottom: SPACING.md },
});
