/** Classes and groups whose members differ chemically but share one action, and so its harms. */
export const PHARMACOLOGIC_CLASS_IDS = [
  "alphaBlockers",
  "antimuscarinics",
  "antipsychotics",
  "betaAgonists",
  "cholinesteraseInhibitors",
  "coumarins",
  "decongestants",
  "directAnticoagulants",
  "dopaminergics",
  "h2Blockers",
  "loopDiuretics",
  "maois",
  "potassiumSparingDiuretics",
  "progestogens",
  "proteaseInhibitors",
  "snris",
  "stimulants",
  "vasoconstrictors",
  "xanthines",
];

/** Classes and groups in which one member can follow another with no washout. */
export const SWITCHABLE_CLASS_IDS = [
  "alphaBlockers",
  "betaBlockers",
  "fibrates",
  "gabapentinoids",
  "nonAspirinNsaids",
  "potassiumSparingDiuretics",
  "protonPumpInhibitors",
  "reninAngiotensinBlockers",
  "statins",
  "sulfonylureas",
  "thiazides",
];
