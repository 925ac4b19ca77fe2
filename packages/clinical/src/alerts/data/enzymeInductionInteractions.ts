import type { InteractionDefinition } from "./interactionDefinition";

export const ENZYME_INDUCTION_INTERACTIONS: InteractionDefinition[] = [
  {
    between: ["ciclosporin, tacrolimus, sirolimus", "enzymeInducers"],
    severity: "major",
    message: {
      en: "The immunosuppressant level falls, with a risk of rejection. Check the level.",
      "pt-BR": "O nível do imunossupressor cai, com risco de rejeição. Verifique o nível sérico.",
    },
  },
  {
    between: ["proteaseInhibitors, nirmatrelvir, cobicistat, dolutegravir", "enzymeInducers"],
    severity: "major",
    message: {
      en: "The antiviral level can fall, with treatment failure and resistance. Seek specialist advice.",
      "pt-BR":
        "O nível do antiviral pode cair, com falha terapêutica e resistência. Consulte um especialista.",
    },
  },
  {
    between: ["itraconazole, ketoconazole, voriconazole, posaconazole", "enzymeInducers"],
    severity: "major",
    message: {
      en: "The antifungal level falls, and treatment may fail.",
      "pt-BR": "O nível do antifúngico cai, e o tratamento pode falhar.",
    },
  },
  {
    between: ["hormonalContraceptives", "enzymeInducers, oxcarbazepine, modafinil, griseofulvin"],
    severity: "major",
    message: {
      en: "Contraception may fail, until 28 days after stopping. Advise an intrauterine or depot method.",
      "pt-BR":
        "A contracepção pode falhar, até 28 dias após a suspensão. Recomende um método intrauterino ou injetável de depósito.",
    },
  },
  {
    between: [
      "hormonalContraceptives",
      "topiramate, aprepitant, proteaseInhibitors, cobicistat, tirzepatide",
    ],
    severity: "moderate",
    message: {
      en: "Oral contraception may be less effective. Advise a barrier method too.",
      "pt-BR": "A contracepção oral pode ser menos eficaz. Recomende também um método de barreira.",
    },
  },
  {
    between: [
      "cyp3a4Substrates, systemicCorticosteroids, antipsychotics, antiarrhythmics, tricyclics",
      "enzymeInducers",
    ],
    severity: "moderate",
    message: {
      en: "Enzyme induction lowers the other medicine's level, and it may stop working.",
      "pt-BR": "A indução enzimática reduz o nível do outro medicamento, que pode perder o efeito.",
    },
  },
  {
    between: [
      "xanthines, systemicOestrogens, progestogens, doxycycline, digoxin, bupropion, mirtazapine, sertraline",
      "enzymeInducers",
    ],
    severity: "moderate",
    message: {
      en: "Enzyme induction lowers the other medicine's level, and it may stop working.",
      "pt-BR": "A indução enzimática reduz o nível do outro medicamento, que pode perder o efeito.",
    },
  },
  {
    between: ["enzymeInducers, oxcarbazepine, topiramate, valproate", "enzymeInducers"],
    severity: "moderate",
    message: {
      en: "Enzyme induction can change the level of either medicine. Monitor the response or the levels.",
      "pt-BR":
        "A indução enzimática pode alterar o nível de qualquer um dos medicamentos. Monitore a resposta ou os níveis séricos.",
    },
  },
  {
    between: [
      "sulfonylureas, repaglinide, statins, opioids, levothyroxine, fluconazole, terbinafine, mycophenolate",
      "rifamycins",
    ],
    severity: "moderate",
    message: {
      en: "Enzyme induction lowers the other medicine's level, and it may stop working.",
      "pt-BR": "A indução enzimática reduz o nível do outro medicamento, que pode perder o efeito.",
    },
  },
  {
    between: [
      "praziquantel, lurasidone, dronedarone, irinotecan, vandetanib, tamoxifen",
      "enzymeInducers",
    ],
    severity: "major",
    message: {
      en: "Enzyme induction removes most of the other medicine, and treatment may fail. Avoid the combination.",
      "pt-BR":
        "A indução enzimática elimina a maior parte do outro medicamento, e o tratamento pode falhar. Evite a associação.",
    },
  },
];
