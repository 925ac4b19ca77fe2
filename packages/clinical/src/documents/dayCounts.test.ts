import { describe, expect, it } from "vitest";
import { createOutsideMedicineSchema } from "../medicines";
import { validateProtocol } from "../protocols";
import { normalizeBody } from "./bodyTransforms";
import { parseDayCount } from "../common";
import { validateTemplateBody } from "./documentContent";
import { prescriptionItemSchema } from "./items";

const MESSAGE = {
  en: "“7-10” is not a whole number of days. Enter one, such as 7.",
  "pt-BR": "“7-10” não é um número inteiro de dias. Informe um número, como 7.",
};
const ITEM = prescriptionItemSchema.parse({
  drugName: "Amoxicillin",
  dose: "1 capsule",
  frequency: "Every 8 hours",
  rejectedDaysText: "7-10",
});

describe("parseDayCount", () => {
  it.each(["3", " 03 ", "3d", "3 days", "3 Dias"])("reads %j", (text) => {
    expect(parseDayCount(text)).toBe(3);
  });

  it.each(["7-10", "2 weeks", "2,5", ""])("rejects %j", (text) => {
    expect(parseDayCount(text)).toBeNull();
  });
});

describe("a rejected day count", () => {
  it("blocks a prescription", () => {
    const body = normalizeBody({ type: "prescription", prescriptionItems: [ITEM] });
    expect(validateTemplateBody(body)).toEqual({ "prescriptionItems.0.rejectedDaysText": MESSAGE });
  });

  it("blocks a certificate", () => {
    const body = normalizeBody({ type: "certificate", rejectedDaysText: "7-10" });
    expect(validateTemplateBody(body)).toEqual({ rejectedDaysText: MESSAGE });
  });

  it("blocks a protocol", () => {
    const protocol = { name: "Otitis", indication: "Otitis", examItems: [], templateIds: [] };
    expect(validateProtocol({ ...protocol, prescriptionItems: [ITEM] })).toEqual({
      "prescriptionItems.0.rejectedDaysText": MESSAGE,
    });
  });

  it("blocks an outside medicine", () => {
    const id = "6f1c1c1e-6b0a-4c55-9d0e-0c8f4f3f7a11";
    const { error } = createOutsideMedicineSchema.safeParse({ ...ITEM, id });
    expect(error?.issues).toMatchObject([{ message: MESSAGE.en }]);
  });

  it("is superseded by a number", () => {
    const prescriptionItems = [{ ...ITEM, durationDays: 7 }];
    const body = normalizeBody({ type: "prescription", prescriptionItems });
    expect(validateTemplateBody(body)).toEqual({});
  });
});
