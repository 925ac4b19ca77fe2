import type { DrugClass } from "./drugClasses";

// A member is an ingredient id, or the id of a class or group that is complete above that line.

/** Comma-separated members that are listed under another main class. */
export const CLASS_MEMBERS: Partial<Record<DrugClass, string>> = {
  betaLactams: "penicillins, cephalosporins, carbapenems",
};

/** Ingredients that share a property which a rule depends on. */
export const DRUG_GROUPS: Record<string, { label: string; members: string }> = {
  coumarins: { label: "vitamin K antagonists", members: "warfarin, phenprocoumon, acenocoumarol" },
};
