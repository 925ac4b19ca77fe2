import { expect, test } from "vitest";
import {
  buildAction,
  buildPrescription,
  deriveList,
} from "../../../../test/support/medicineHistory";
import { addCalendarDays } from "../common";
import { limitMedicineList } from "./limitMedicineList";

const oldest = buildPrescription("2010-01-01", { drugName: "Enalapril", continuousUse: true });
const prescriptions = Array.from({ length: 5000 }, (_, index) =>
  buildPrescription(
    addCalendarDays("2011-01-01", index),
    { drugName: "Losartan", continuousUse: true },
    { drugName: `Formula ${index % 500}`, durationDays: 1 },
  ),
);
const list = limitMedicineList(
  deriveList("2027-03-01", [oldest, buildAction("2010-02-01", oldest), ...prescriptions]),
);

test("5,000 prescriptions give a response under 400 kB", () => {
  expect(JSON.stringify(list).length).toBeLessThan(400_000);
});

test("a limited list keeps the full counts", () => {
  expect(list).toMatchObject({ pastCount: 501, current: [{ earlierCourseCount: 4999 }] });
});

test("a limited list keeps the oldest adverse reaction", () => {
  expect(list.past.at(-1)).toMatchObject({ drugName: "Enalapril", stopReason: "adverse-reaction" });
});
