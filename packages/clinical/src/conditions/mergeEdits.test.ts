import fc from "fast-check";
import { expect, test } from "vitest";
import { DEFAULT_CONDITION_FIELDS, type ConditionFields } from "./condition";
import { mergeConditionEdits } from "./mergeEdits";
import { formatDiagnosis } from "./wording";

const BASE = { ...DEFAULT_CONDITION_FIELDS, name: "Asthma" };

const fieldsArbitrary = fc.record<ConditionFields>({
  name: fc.constantFrom("Asthma", "COPD", "HIV"),
  kind: fc.constantFrom("condition", "procedure"),
  icdCode: fc.constantFrom(null, "J45", "J44"),
  since: fc.constantFrom(null, "2012", "2012-03"),
  status: fc.constantFrom("active", "resolved"),
  isPrivate: fc.boolean(),
});
const editsArbitrary = fc.tuple(fieldsArbitrary, fieldsArbitrary, fieldsArbitrary);

test("changes to different fields are both kept", () => {
  expect(
    mergeConditionEdits(BASE, { ...BASE, since: "2012" }, { ...BASE, status: "resolved" }),
  ).toEqual({ fields: { ...BASE, since: "2012", status: "resolved" }, hasConflict: false });
});

test("where both changed a field, the stored value stays and the conflict is reported", () => {
  expect(mergeConditionEdits(BASE, { ...BASE, since: "2012" }, { ...BASE, since: "2015" })).toEqual(
    {
      fields: { ...BASE, since: "2015" },
      hasConflict: true,
    },
  );
});

test("a name that was entered as private stays private when the other device lifted privacy", () => {
  const base = { ...BASE, isPrivate: true };

  expect(mergeConditionEdits(base, { ...base, name: "HIV" }, BASE).fields).toMatchObject({
    name: "HIV",
    isPrivate: true,
  });
});

test("a condition that either device marked private ends private", () => {
  fc.assert(
    fc.property(editsArbitrary, ([base, edited, latest]) => {
      fc.pre(latest.isPrivate || (edited.isPrivate && !base.isPrivate));
      expect(mergeConditionEdits(base, edited, latest).fields.isPrivate).toBe(true);
    }),
  );
});

test("the name and the code come from the same device", () => {
  fc.assert(
    fc.property(editsArbitrary, ([base, edited, latest]) => {
      const { fields } = mergeConditionEdits(base, edited, latest);
      expect([edited, latest].map(formatDiagnosis)).toContain(formatDiagnosis(fields));
    }),
  );
});

test("replaying an edit that was stored changes nothing", () => {
  fc.assert(
    fc.property(editsArbitrary, ([base, edited]) => {
      expect(mergeConditionEdits(base, edited, edited)).toEqual({
        fields: edited,
        hasConflict: false,
      });
    }),
  );
});
