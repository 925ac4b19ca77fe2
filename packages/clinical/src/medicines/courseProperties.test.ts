import fc from "fast-check";
import { expect, test } from "vitest";
import {
  buildAction,
  buildPrescription,
  deriveList,
  type MedicineEvent,
} from "../../../../test/support/medicineHistory";
import { addCalendarDays, countDaysBetween } from "../common";
import {
  listActiveMedicines,
  listAllCourses,
  listAllMedicines,
  listCourses,
  type MedicineList,
} from "./medicine";
import { formatCourseLine } from "./medicineLines";
import type { MedicineRecord } from "./records";
import { createRenewalBody, listRenewableCourses } from "./renewal";
import { findGaps, listTreatmentPeriods } from "./treatmentPeriods";

const FIRST_DAY = "2028-02-01";

const itemArbitrary = fc.record({
  drugName: fc.constantFrom("Losartan", "Losartana", "Prednisone", "Zorbaxifen"),
  strength: fc.constantFrom("5 mg", "50 mg"),
  dose: fc.constantFrom("1 tablet", "2 tablets"),
  durationDays: fc.option(fc.integer({ min: 1, max: 60 })),
  continuousUse: fc.boolean(),
  relationToCurrent: fc.constantFrom(null, "replaces", "adds"),
});

const stepArbitrary = fc.record({
  elapsedDays: fc.nat(20),
  items: fc.array(itemArbitrary, { minLength: 1, maxLength: 3 }),
  variant: fc.constantFrom("plain", "plain", "cancelled", "outside", "replacement"),
  actionType: fc.constantFrom(null, null, "stop", "finish", "continue"),
});

const historyArbitrary = fc.array(stepArbitrary, { maxLength: 12 }).map((steps) => {
  const events: MedicineEvent[] = [];
  let today = FIRST_DAY;
  let previousId: string | null = null;
  for (const { elapsedDays, items, variant, actionType } of steps) {
    const record: MedicineRecord = {
      ...buildPrescription(today, ...items),
      ...(variant === "outside" && { source: "outside", date: addCalendarDays(today, -30) }),
      isCancelled: variant === "cancelled",
      replacesId: variant === "replacement" ? previousId : null,
    };
    previousId = record.id;
    today = addCalendarDays(today, elapsedDays);
    events.push(record);
    if (actionType) events.push(buildAction(today, record, { type: actionType }));
  }
  return { events, today, list: deriveList(today, events) };
});

test("a course of n days is current on exactly n days", () => {
  fc.assert(
    fc.property(
      fc.nat(1500),
      fc.integer({ min: 1, max: 400 }),
      fc.nat(500),
      (offset, durationDays, elapsedDays) => {
        const start = addCalendarDays(FIRST_DAY, offset);
        const prescription = buildPrescription(start, { drugName: "Losartan", durationDays });
        const list = deriveList(addCalendarDays(start, elapsedDays), [prescription]);
        expect(list.current).toHaveLength(elapsedDays < durationDays ? 1 : 0);
      },
    ),
  );
});

test("every item of an uncancelled record appears exactly once", () => {
  fc.assert(
    fc.property(historyArbitrary, ({ events, list }) => {
      const records = events.filter((event) => "items" in event);
      const expectedIds = records
        .filter(
          ({ id, isCancelled }) =>
            !isCancelled && !records.some((other) => other.replacesId === id),
        )
        .flatMap((record) => record.items.map((item) => item.id));
      expect(
        listCourses(list)
          .map((course) => course.id)
          .sort(),
      ).toEqual(expectedIds.sort());
    }),
  );
});

test("no course ends before it starts or outlasts its stated duration", () => {
  fc.assert(
    fc.property(historyArbitrary, ({ list }) => {
      for (const { startDate, endDate, durationDays, continuousUse } of listCourses(list)) {
        const dayCount = countDaysBetween(startDate, endDate ?? startDate) + 1;
        expect(dayCount).toBeGreaterThanOrEqual(1);
        expect(dayCount).toBeLessThanOrEqual(continuousUse ? Infinity : (durationDays ?? Infinity));
      }
    }),
  );
});

test("the order in which records are loaded does not matter", () => {
  fc.assert(
    fc.property(historyArbitrary, ({ events, today, list }) => {
      expect(deriveList(today, [...events].reverse())).toEqual(list);
    }),
  );
});

test("a cancelled prescription changes nothing", () => {
  fc.assert(
    fc.property(historyArbitrary, itemArbitrary, ({ events, today, list }, item) => {
      const cancelled = { ...buildPrescription(today, item), isCancelled: true };
      expect(deriveList(today, [...events, cancelled])).toEqual(list);
    }),
  );
});

test("renewing all neither adds nor drops a regimen", () => {
  function listRegimens(list: MedicineList): Set<string> {
    const lines = listActiveMedicines(list).flatMap(({ key, courses }) =>
      courses.map((course) => formatCourseLine({ ...course, drugName: key }, "en")),
    );
    return new Set(lines);
  }

  fc.assert(
    fc.property(historyArbitrary, ({ events, today, list }) => {
      const { prescriptionItems } = createRenewalBody(listRenewableCourses(list));
      const renewedList = deriveList(today, [
        ...events,
        buildPrescription(today, ...prescriptionItems),
      ]);
      expect(listRegimens(renewedList)).toEqual(listRegimens(list));
    }),
  );
});

test("stopping every active medicine leaves none", () => {
  fc.assert(
    fc.property(historyArbitrary, ({ events, today, list }) => {
      const stops = listActiveMedicines(list).map(({ id }) =>
        buildAction(today, buildPrescription(today), { courseId: id }),
      );
      expect(listActiveMedicines(deriveList(today, [...events, ...stops]))).toEqual([]);
    }),
  );
});

test("a gap overlaps no course of its medicine", () => {
  fc.assert(
    fc.property(historyArbitrary, ({ list }) => {
      for (const medicine of listAllMedicines(list)) {
        for (const gap of findGaps(listTreatmentPeriods(medicine))) {
          const overlappingCourses = listAllCourses(medicine).filter(
            ({ startDate, endDate }) =>
              startDate <= gap.endDate && (endDate === null || endDate >= gap.startDate),
          );
          expect(overlappingCourses).toEqual([]);
        }
      }
    }),
  );
});
