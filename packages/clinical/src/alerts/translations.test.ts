import fc from "fast-check";
import { describe, expect, it } from "vitest";
import type { Language } from "../common";
import { getDrugList } from "../drugs";
import { localizeAlertReport, type LocalizedAlertReport } from "./alert";
import { prepareDrugCheck, runDrugCheck } from "./checkDrugs";
import { CROSS_REACTIONS } from "./data/crossReactions";
import { listBundledRules } from "./interactionRules";

const RULES = listBundledRules();
const MESSAGES = [...new Set([...RULES, ...CROSS_REACTIONS].map((rule) => rule.message))];

function listNumbers(text: string): string[] {
  return text.match(/\d+/g) ?? [];
}

describe("the two languages of each rule", () => {
  it("hold the same numbers in the same order", () => {
    for (const message of MESSAGES) {
      expect(listNumbers(message["pt-BR"]), message.en).toEqual(listNumbers(message.en));
    }
  });

  it.each([
    [/\d mg/, /\d mg/],
    [/minutes/, /minutos/],
    [/hours?\b/, /horas?\b/],
    [/\bdays?\b/, /\bdias?\b/],
    [/weeks?\b/, /semanas?\b/],
    [/fatal/, /fatal/],
    [/contraindicated/, /contraindicad/],
    [/Do not combine/, /Não associe/],
    [/avoid/i, /evite/i],
    [/severe|serious/, /grave|gravidade/],
    [/level (can |may )?rise/, /nível d[^.,:]* (pode )?aumenta/],
    [/level (can )?fall/, /nível d[^.,:]* (pode )?cai/],
  ])("both hold or both lack %s and %s", (englishTerm, portugueseTerm) => {
    const mismatches = MESSAGES.filter(
      (message) => englishTerm.test(message.en) !== portugueseTerm.test(message["pt-BR"]),
    );
    expect(mismatches).toEqual([]);
  });

  it("are paired one to one, so that merging repeated messages is the same in both", () => {
    const englishCount = new Set(MESSAGES.map((message) => message.en)).size;
    expect(new Set(MESSAGES.map((message) => message["pt-BR"])).size).toBe(englishCount);
    expect(new Set(MESSAGES.map((message) => JSON.stringify(message))).size).toBe(englishCount);
  });
});

describe("the two languages of a report", () => {
  const nameArbitrary = fc.constantFrom(
    ...[...getDrugList().namesByKey.values()].map(({ name }) => name),
  );
  const reportArbitrary = fc
    .record({
      items: fc.array(fc.record({ drugName: nameArbitrary }), { minLength: 8, maxLength: 20 }),
      allergyTags: fc.array(nameArbitrary),
    })
    .map((input) => runDrugCheck(prepareDrugCheck(input), RULES));

  function listAlertFacts(report: LocalizedAlertReport, language: Language) {
    return localizeAlertReport(report, language).alerts.map(({ message, ...facts }) => ({
      ...facts,
      sentenceCount: message.split(". ").length,
    }));
  }

  it("have the same ids, kinds, severities, item indexes and sentences, in the same order", () => {
    fc.assert(
      fc.property(reportArbitrary, (report) => {
        expect(listAlertFacts(report, "pt-BR")).toEqual(listAlertFacts(report, "en"));
      }),
    );
  });
});
