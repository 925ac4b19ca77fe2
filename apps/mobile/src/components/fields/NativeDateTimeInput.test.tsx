import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { renderInApp } from "../../../../../test/native/renderInApp";
import { DateTimeField } from "./DateTimeField";

function pickDate(fieldName: RegExp, date: Date) {
  if (Platform.OS === "android") {
    jest
      .spyOn(DateTimePickerAndroid, "open")
      .mockImplementation(({ onValueChange }) => onValueChange({}, date));
    fireEvent.press(screen.getByRole("button", { name: fieldName }));
    return;
  }
  fireEvent.press(screen.getByRole("button", { name: fieldName }));
  fireEvent(screen.UNSAFE_getByType(DateTimePicker), "valueChange", {}, date);
  fireEvent.press(screen.getByRole("button", { name: "Done" }));
}

test("a date picked late in the evening keeps its calendar day", async () => {
  const onChange = jest.fn();
  await renderInApp(
    <DateTimeField label="Birth date" mode="date" value={null} onChange={onChange} />,
  );

  pickDate(/Birth date/, new Date(1989, 11, 31, 23, 30));

  expect(onChange).toHaveBeenCalledWith("1989-12-31");
});

test("a picked time is reported on the 24-hour clock", async () => {
  const onChange = jest.fn();
  await renderInApp(
    <DateTimeField label="Arrival" mode="time" value="09:00" onChange={onChange} />,
  );

  pickDate(/Arrival/, new Date(2000, 0, 1, 14, 5));

  expect(onChange).toHaveBeenCalledWith("14:05");
});
