import type { DatePicker } from "../../adapters/datePicker";

export const browserDatePicker: DatePicker = {};
