import { foldText, memoizeByText } from "../common";

// The first number that is not part of a name such as "B12", and all text after it.
const STRENGTH_TEXT = /(?:^|[^a-z\d]|[a-z]{2})\d.*/;
// A number that follows "/", or "+" and any words, with its unit.
const ADDITIONAL_AMOUNT = /(?:\+[^+\d]*|\/ ?)\d[\d.,]* ?([a-z]*)/g;
// "250 mg/5 ml" is a concentration and "8/8 h" an interval.
const DENOMINATOR_UNIT = /^(ml|l|g|h|hs|hrs?|horas?|hours?|dias?|days?|doses?|gotas|drops)$/;

/** The least number of ingredients that `text` implies: 2 for "875/125 mg", 1 for "250 mg/5 ml". */
export const countStrengths = memoizeByText((text): number => {
  const strengthText = STRENGTH_TEXT.exec(foldText(text))?.[0];
  if (!strengthText) return 0;
  const additionalStrengths = [...strengthText.matchAll(ADDITIONAL_AMOUNT)].filter(
    ([, unit = ""]) => !DENOMINATOR_UNIT.test(unit),
  );
  return 1 + additionalStrengths.length;
});
