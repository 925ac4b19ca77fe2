import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { mayBeExtraction } from "./planTicks";
import { findLastFee, listLastFees } from "./procedureFees";
import { formatToothName } from "./toothNames";
import {
  applyTickChanges,
  deriveTreatmentPlan,
  getPlanRowReference,
  listRowsLosingTicks,
  type PlanTick,
  type SignedPlan,
  type SignedRow,
} from "./treatmentPlan";

const SCALING: SignedRow = { procedure: "Scaling", teeth: [], feeCents: 100 };

function buildPlan(rows: SignedRow[]): SignedPlan {
  return { id: "plan", firstPlanId: "first", date: "2027-01-07", isArchived: false, rows };
}

function buildTick(plan: SignedPlan, rowIndex: number, noteId = `note-${rowIndex}`): PlanTick {
  const planRow = getPlanRowReference(plan, rowIndex);
  return { ...plan.rows[rowIndex]!, noteId, date: plan.date, planRow };
}

describe("a plan's progress", () => {
  // Few distinct values, so that most plans have identical rows.
  const rowsArbitrary = fc.array(
    fc.record({
      procedure: fc.constantFrom("Scaling", "Crown"),
      teeth: fc.subarray(["36", "37"]),
      feeCents: fc.nat(9_999_999),
      isTicked: fc.boolean(),
    }),
  );

  function listTicks(rows: (SignedRow & { isTicked: boolean })[]): PlanTick[] {
    return rows.flatMap(({ isTicked }, index) =>
      isTicked ? buildTick(buildPlan(rows), index) : [],
    );
  }

  function countSameRows(rows: Omit<SignedRow, "feeCents">[], { procedure, teeth }: SignedRow) {
    return rows.filter((row) => row.procedure === procedure && `${row.teeth}` === `${teeth}`)
      .length;
  }

  test("marks exactly the rows that were ticked", () => {
    fc.assert(
      fc.property(rowsArbitrary, (rows) => {
        const plan = deriveTreatmentPlan(buildPlan(rows), listTicks(rows).reverse());

        expect(plan.rows.map(({ tick }) => tick !== null)).toEqual(rows.map((row) => row.isTicked));
      }),
    );
  });

  test("names, before any correction, exactly the ticks that the correction loses", () => {
    fc.assert(
      fc.property(rowsArbitrary, rowsArbitrary, (originalRows, correctedRows) => {
        const ticks = listTicks(originalRows);
        const original = deriveTreatmentPlan(buildPlan(originalRows), ticks);
        const correction = deriveTreatmentPlan(buildPlan(correctedRows), ticks);

        const rows = [...listRowsLosingTicks(original, correctedRows), ...correction.rows];

        expect(rows.flatMap(({ tick }) => tick?.noteId ?? []).sort()).toEqual(
          ticks.map(({ noteId }) => noteId).sort(),
        );
      }),
    );
  });

  test("after any correction has one done row for each tick that still has a row", () => {
    fc.assert(
      fc.property(rowsArbitrary, rowsArbitrary, (originalRows, correctedRows) => {
        const ticks = listTicks(originalRows);

        const { rows } = deriveTreatmentPlan(buildPlan(correctedRows), ticks);

        const doneRows = rows.filter(({ tick }) => tick);
        for (const row of rows) {
          const expectedCount = Math.min(countSameRows(ticks, row), countSameRows(rows, row));
          expect(countSameRows(doneRows, row)).toBe(expectedCount);
        }
      }),
    );
  });

  test("is the same whether a tick is on the server, on the phone, or on both", () => {
    fc.assert(
      fc.property(rowsArbitrary, fc.nat(5), (rows, syncedCount) => {
        const ticks = listTicks(rows);
        const serverPlan = deriveTreatmentPlan(buildPlan(rows), ticks.slice(0, syncedCount + 1));

        const mergedPlan = applyTickChanges(serverPlan, ticks.slice(syncedCount), []);

        expect(mergedPlan).toEqual(deriveTreatmentPlan(buildPlan(rows), ticks));
      }),
    );
  });

  test("ignores an unsynced tick of a row that another phone has ticked", () => {
    const signedPlan = buildPlan([SCALING, SCALING]);
    const serverPlan = deriveTreatmentPlan(signedPlan, [buildTick(signedPlan, 0, "other-phone")]);

    expect(applyTickChanges(serverPlan, [buildTick(signedPlan, 0)], [])).toEqual(serverPlan);
  });

  test("takes an unsynced tick in place of one that this phone withdrew", () => {
    const signedPlan = buildPlan([SCALING]);
    const serverPlan = deriveTreatmentPlan(signedPlan, [buildTick(signedPlan, 0, "first")]);

    const plan = applyTickChanges(serverPlan, [buildTick(signedPlan, 0, "second")], ["first"]);

    expect(plan.rows[0]?.tick?.noteId).toBe("second");
  });
});

describe("the last fee", () => {
  const fees = listLastFees([
    { procedure: "Restauração", teeth: ["11"], feeCents: 0 },
    { procedure: "Restauração", teeth: ["11", "12", "13"], feeCents: 80_000 },
    { procedure: "restauracao", teeth: ["21"], feeCents: 30_000 },
    { procedure: "Restauração", teeth: ["22"], feeCents: 25_000 },
  ]);

  test.each([
    [0, 30_000],
    [1, 30_000],
    [3, 80_000],
  ])("for %i teeth is the newest charge for the nearest number", (toothCount, expectedCents) => {
    expect(findLastFee(fees, " RESTAURAÇÃO", toothCount)?.feeCents).toBe(expectedCents);
  });

  test("is not offered for part of a name", () => {
    expect(findLastFee(fees, "Restaura", 1)).toBeUndefined();
  });
});

test.each([
  ["Surgical extraction", ["38"], true],
  ["Extração simples", ["38"], true],
  ["Exodontia de incluso", ["38"], true],
  ["Extraoral photographs", ["38"], false],
  ["Crown", ["36"], false],
  ["Extraction", [], false],
])("ticking %j with teeth %j asks about extraction: %j", (procedure, teeth, expected) => {
  expect(mayBeExtraction({ procedure, teeth, feeCents: 0 })).toBe(expected);
});

test.each([
  ["11", "Upper right central incisor", "Incisivo central superior direito"],
  ["25", "Upper left second premolar", "Segundo pré-molar superior esquerdo"],
  ["36", "Lower left first molar", "Primeiro molar inferior esquerdo"],
  ["85", "Lower right second primary molar", "Segundo molar decíduo inferior direito"],
])("tooth %s is the %s", (tooth, englishName, portugueseName) => {
  expect([formatToothName(tooth, "en"), formatToothName(tooth, "pt-BR")]).toEqual([
    englishName,
    portugueseName,
  ]);
});
