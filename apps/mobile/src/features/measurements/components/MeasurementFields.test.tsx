import { toCalendarDate } from "@rubrica/clinical/common";
import type { TypedValue } from "@rubrica/clinical/measurements";
import { screen, userEvent } from "@testing-library/react-native";
import { useState } from "react";
import { renderInApp } from "../../../../../../test/native/renderInApp";
import { buildPatient } from "../../../../../../test/support/people";
import { MeasurementFields } from "./MeasurementFields";

function ControlledFields({ birthDate = "1990-01-01" }) {
  const [values, setValues] = useState<TypedValue[]>([
    { code: "tsh", value: "" },
    { code: "pain", value: "" },
  ]);
  const [patient] = useState(() => buildPatient({ birthDate }));
  return (
    <MeasurementFields patient={patient} value={values} onChange={setValues} showsErrors={false} />
  );
}

test.each([
  ["Blood pressure (mmHg)", "numbers-and-punctuation"],
  ["TSH (mIU/L)", "numbers-and-punctuation"],
  ["Weight (kg)", "decimal-pad"],
  ["Pain (0–10)", "number-pad"],
])("%s has the keyboard %s", async (label, keyboardType) => {
  await renderInApp(<ControlledFields />);

  expect(screen.getByLabelText(label)).toHaveProp("keyboardType", keyboardType);
});

test("a baby's weight has a keyboard with letters, for grams", async () => {
  await renderInApp(<ControlledFields birthDate={toCalendarDate(new Date())} />);

  expect(screen.getByLabelText("Weight (kg)")).toHaveProp(
    "keyboardType",
    "numbers-and-punctuation",
  );
});

test.each([
  ["is hidden while the field has focus", true, 0],
  ["shows once the field loses focus", false, 1],
])("the error of an unfinished pressure %s", async (_description, skipBlur, expectedCount) => {
  await renderInApp(<ControlledFields />);

  await userEvent.type(screen.getByLabelText("Blood pressure (mmHg)"), "13", { skipBlur });

  expect(screen.queryAllByText("Write it like 130/80 or 13x8.")).toHaveLength(expectedCount);
});

test("a listed name cannot be added in another unit", async () => {
  await renderInApp(<ControlledFields />);
  await userEvent.press(screen.getByRole("button", { name: "Other value" }));
  await userEvent.paste(screen.getByLabelText("Find a value"), "CRP");
  await userEvent.press(screen.getByRole("button", { name: "Not listed" }));
  await userEvent.paste(screen.getByLabelText("Unit"), "mg/dL");

  await userEvent.press(screen.getByRole("button", { name: "Add" }));

  expect(await screen.findByText(/^The list has this name in another unit/)).toBeOnTheScreen();
});
