import type { ReactNode } from "react";
import type { CalendarProps, DatePicker } from "../../adapters/datePicker";
import { FONTS, RADIUS, SPACING, TYPOGRAPHY } from "../../constants/tokens";
import { parseCalendarDate, toCalendarDate } from "../../domain/calendarDate";

function Calendar({
  value,
  maximumDate,
  onChange,
  accentColor,
  colorScheme,
}: CalendarProps): ReactNode {
  return (
    <input
      type="date"
      required
      aria-label="Calendar"
      defaultValue={toCalendarDate(value)}
      max={toCalendarDate(maximumDate)}
      onChange={({ target }) => {
        if (target.validity.valid) onChange(parseCalendarDate(target.value));
      }}
      style={{
        colorScheme,
        padding: SPACING.lg,
        border: `1px solid ${accentColor}`,
        borderRadius: RADIUS.field,
        background: "transparent",
        fontFamily: FONTS.semiBold,
        fontSize: TYPOGRAPHY.heading.fontSize,
      }}
    />
  );
}

export const browserDatePicker: DatePicker = { kind: "inline", Calendar };
