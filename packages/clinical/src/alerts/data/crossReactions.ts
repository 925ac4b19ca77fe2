import type { InteractionDefinition } from "./interactionDefinition";

/** Ordered by severity, since the first match is reported. */
export const CROSS_REACTIONS: InteractionDefinition[] = [
  {
    between: ["penicillins", "cefalexin, cefadroxil, cefaclor, cefprozil, cefoxitin, cefalotin"],
    severity: "major",
    message: {
      en: "This cephalosporin has a side chain like that of common penicillins, so a cross-reaction is more likely.",
      "pt-BR":
        "Esta cefalosporina tem cadeia lateral semelhante à de penicilinas comuns, por isso há maior risco de reação cruzada.",
    },
  },
  {
    between: [
      "carbamazepine, oxcarbazepine, phenytoin",
      "carbamazepine, oxcarbazepine, phenytoin, barbiturates",
    ],
    severity: "major",
    message: {
      en: "Aromatic antiepileptics often cross-react, with severe skin reactions.",
      "pt-BR":
        "A reação cruzada entre antiepilépticos aromáticos é frequente, com reações cutâneas graves.",
    },
  },
  {
    between: ["venlafaxine", "desvenlafaxine"],
    severity: "major",
    message: {
      en: "Desvenlafaxine is the active metabolite of venlafaxine.",
      "pt-BR": "A desvenlafaxina é o metabólito ativo da venlafaxina.",
    },
  },
  {
    between: ["loratadine", "desloratadine"],
    severity: "major",
    message: {
      en: "Desloratadine is the active metabolite of loratadine.",
      "pt-BR": "A desloratadina é o metabólito ativo da loratadina.",
    },
  },
  {
    between: ["risperidone", "paliperidone"],
    severity: "major",
    message: {
      en: "Paliperidone is the active metabolite of risperidone.",
      "pt-BR": "A paliperidona é o metabólito ativo da risperidona.",
    },
  },
  {
    between: ["theophylline", "aminophylline"],
    severity: "major",
    message: {
      en: "Aminophylline contains theophylline.",
      "pt-BR": "A aminofilina contém teofilina.",
    },
  },
  {
    between: ["penicillins", "cephalosporins"],
    severity: "moderate",
    message: {
      en: "Penicillins and cephalosporins sometimes cross-react. Ask how severe the reaction was.",
      "pt-BR":
        "Penicilinas e cefalosporinas às vezes têm reação cruzada. Pergunte qual foi a gravidade da reação.",
    },
  },
  {
    between: ["penicillins, cephalosporins", "carbapenems"],
    severity: "moderate",
    message: {
      en: "Carbapenems occasionally cross-react with other beta-lactams.",
      "pt-BR": "Carbapenêmicos ocasionalmente têm reação cruzada com outros betalactâmicos.",
    },
  },
  {
    between: ["pyrazolones", "nsaids"],
    severity: "moderate",
    message: {
      en: "Some patients react to both pyrazolones, such as dipyrone, and NSAIDs.",
      "pt-BR": "Alguns pacientes reagem tanto a pirazolonas, como a dipirona, quanto a AINEs.",
    },
  },
  {
    between: ["salicylates", "nsaids"],
    severity: "moderate",
    message: {
      en: "Salicylates and NSAIDs can cross-react.",
      "pt-BR": "Salicilatos e AINEs podem ter reação cruzada.",
    },
  },
  {
    between: [
      "sulfonamides",
      "celecoxib, dapsone, darunavir, amprenavir, fosamprenavir, tipranavir",
    ],
    severity: "moderate",
    message: {
      en: "The label warns against use after a reaction to a sulfonamide.",
      "pt-BR": "A bula adverte contra o uso após reação a uma sulfonamida.",
    },
  },
  {
    between: ["aceInhibitors", "arbs, sacubitril, aliskiren"],
    severity: "moderate",
    message: {
      en: "Angioedema can recur with another medicine that acts on the renin-angiotensin system.",
      "pt-BR":
        "O angioedema pode recorrer com outro medicamento que atue no sistema renina-angiotensina.",
    },
  },
  {
    between: ["lamotrigine, tricyclics", "carbamazepine, oxcarbazepine, phenytoin"],
    severity: "moderate",
    message: {
      en: "A rash with one of these makes a rash with the other more likely.",
      "pt-BR": "Quem teve erupção cutânea com um deles tem maior risco de erupção com o outro.",
    },
  },
  {
    between: ["metoclopramide", "bromopride"],
    severity: "moderate",
    message: {
      en: "The two are closely related and cause the same reactions, including dystonia.",
      "pt-BR": "Os dois são muito semelhantes e causam as mesmas reações, inclusive distonia.",
    },
  },
  {
    between: ["sulfites", "vasoconstrictors"],
    severity: "moderate",
    message: {
      en: "Solutions with epinephrine or a similar vasoconstrictor usually contain a sulfite.",
      "pt-BR": "Soluções com epinefrina ou vasoconstritor semelhante costumam conter sulfito.",
    },
  },
  {
    between: ["sulfonamides", "thiazides, loopDiuretics, sulfonylureas, acetazolamide"],
    severity: "minor",
    message: {
      en: "Both have a sulfonamide group. A cross-reaction is uncommon.",
      "pt-BR": "Ambos têm um grupo sulfonamida. A reação cruzada é incomum.",
    },
  },
];
