import type { InteractionDefinition } from "./interactionDefinition";

/** Ordered by severity, since the first match is reported. */
export const CROSS_REACTIONS: InteractionDefinition[] = [
  {
    between: ["penicillins", "cefalexin, cefadroxil, cefaclor, cefprozil, cefoxitin, cefalotin"],
    severity: "major",
    message:
      "This cephalosporin has a side chain like that of common penicillins, so a cross-reaction is more likely.",
  },
  {
    between: [
      "carbamazepine, oxcarbazepine, phenytoin",
      "carbamazepine, oxcarbazepine, phenytoin, barbiturates",
    ],
    severity: "major",
    message: "Aromatic antiepileptics often cross-react, with severe skin reactions.",
  },
  {
    between: ["venlafaxine", "desvenlafaxine"],
    severity: "major",
    message: "Desvenlafaxine is the active metabolite of venlafaxine.",
  },
  {
    between: ["loratadine", "desloratadine"],
    severity: "major",
    message: "Desloratadine is the active metabolite of loratadine.",
  },
  {
    between: ["risperidone", "paliperidone"],
    severity: "major",
    message: "Paliperidone is the active metabolite of risperidone.",
  },
  {
    between: ["theophylline", "aminophylline"],
    severity: "major",
    message: "Aminophylline contains theophylline.",
  },
  {
    between: ["penicillins", "cephalosporins"],
    severity: "moderate",
    message:
      "Penicillins and cephalosporins sometimes cross-react. Ask how severe the reaction was.",
  },
  {
    between: ["penicillins, cephalosporins", "carbapenems"],
    severity: "moderate",
    message: "Carbapenems occasionally cross-react with other beta-lactams.",
  },
  {
    between: ["pyrazolones", "nsaids"],
    severity: "moderate",
    message: "Some patients react to both pyrazolones, such as dipyrone, and NSAIDs.",
  },
  {
    between: ["salicylates", "nsaids"],
    severity: "moderate",
    message: "Salicylates and NSAIDs can cross-react.",
  },
  {
    between: [
      "sulfonamides",
      "celecoxib, dapsone, darunavir, amprenavir, fosamprenavir, tipranavir",
    ],
    severity: "moderate",
    message: "The label warns against use after a reaction to a sulfonamide.",
  },
  {
    between: ["aceInhibitors", "arbs, sacubitril, aliskiren"],
    severity: "moderate",
    message:
      "Angioedema can recur with another medicine that acts on the renin-angiotensin system.",
  },
  {
    between: ["lamotrigine, tricyclics", "carbamazepine, oxcarbazepine, phenytoin"],
    severity: "moderate",
    message: "A rash with one of these makes a rash with the other more likely.",
  },
  {
    between: ["metoclopramide", "bromopride"],
    severity: "moderate",
    message: "The two are closely related and cause the same reactions, including dystonia.",
  },
  {
    between: ["sulfites", "vasoconstrictors"],
    severity: "moderate",
    message: "Solutions with epinephrine or a similar vasoconstrictor usually contain a sulfite.",
  },
  {
    between: ["sulfonamides", "thiazides, loopDiuretics, sulfonylureas, acetazolamide"],
    severity: "minor",
    message: "Both have a sulfonamide group. A cross-reaction is uncommon.",
  },
];
