import DateTimePicker, {
  DateTimePickerAndroid,
} from "@react-native-community/datetimepicker";
import { render } from "@testing-library/react-native";
import { Platform } from "react-native";
import { Calendar, deviceDatePicker, openDialog } from "../../adapters/datePicker";

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const DATES = { value: new Date(2027, 0, 6), maximumDate: new Date(2027, 0, 8) };
const PICKED_DATE = new Date(2027, 0, 4);

const getDialogProps = () => jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0];

it("uses the dialog on Android and the inline calendar on iOS", () => {
  expect(deviceDatePicker.kind).toBe({ android: "dialog", ios: "inline" }[Platform.OS]);
});

describe("openDialog", () => {
  it("passes the value and the maximum date", () => {
    void openDialog({ ...DATES, onChange: jest.fn() });

    expect(getDialogProps()).toMatchObject({ ...DATES, mode: "date" });
  });

  it("reports the picked date", async () => {
    const onChange = jest.fn();
    const result = openDialog({ ...DATES, onChange });

    getDialogProps().onValueChange(undefined, PICKED_DATE);
    await result;

    expect(onChange).toHaveBeenCalledWith(PICKED_DATE);
  });

  it("reports no date after a dismissal", async () => {
    const onChange = jest.fn();
    const result = openDialog({ ...DATES, onChange });

    getDialogProps().onDismiss();
    await result;

    expect(onChange).not.toHaveBeenCalled();
  });

  it("rejects when the dialog cannot open", async () => {
    const result = openDialog({ ...DATES, onChange: jest.fn() });

    getDialogProps().onError(new Error("No activity"));

    await expect(result).rejects.toThrow("No activity");
  });
});

it("reports the date picked in the inline calendar", async () => {
  const onChange = jest.fn();
  await render(
    <Calendar {...DATES} onChange={onChange} accentColor="#276B73" colorScheme="dark" />,
  );

  jest.mocked(DateTimePicker).mock.lastCall[0].onValueChange(undefined, PICKED_DATE);

  expect(onChange).toHaveBeenCalledWith(PICKED_DATE);
});
