import type { InteractionDefinition } from "./interactionDefinition";

export const ENZYME_INDUCTION_INTERACTIONS: InteractionDefinition[] = [
  {
    between: ["ciclosporin, tacrolimus, sirolimus", "enzymeInducers"],
    severity: "major",
    message: "The immunosuppressant level falls, with a risk of rejection. Check the level.",
  },
  {
    between: ["proteaseInhibitors, nirmatrelvir, cobicistat, dolutegravir", "enzymeInducers"],
    severity: "major",
    message:
      "The antiviral level can fall, with treatment failure and resistance. Seek specialist advice.",
  },
  {
    between: ["itraconazole, ketoconazole, voriconazole, posaconazole", "enzymeInducers"],
    severity: "major",
    message: "The antifungal level falls, and treatment may fail.",
  },
  {
    between: ["hormonalContraceptives", "enzymeInducers, oxcarbazepine, modafinil, griseofulvin"],
    severity: "major",
    message:
      "Contraception may fail, until 28 days after stopping. Advise an intrauterine or depot method.",
  },
  {
    between: [
      "hormonalContraceptives",
      "topiramate, aprepitant, proteaseInhibitors, cobicistat, tirzepatide",
    ],
    severity: "moderate",
    message: "Oral contraception may be less effective. Advise a barrier method too.",
  },
  {
    between: [
      "cyp3a4Substrates, systemicCorticosteroids, antipsychotics, antiarrhythmics, tricyclics",
      "enzymeInducers",
    ],
    severity: "moderate",
    message: "Enzyme induction lowers the other medicine's level, and it may stop working.",
  },
  {
    between: [
      "xanthines, systemicOestrogens, progestogens, doxycycline, digoxin, bupropion, mirtazapine, sertraline",
      "enzymeInducers",
    ],
    severity: "moderate",
    message: "Enzyme induction lowers the other medicine's level, and it may stop working.",
  },
  {
    between: ["enzymeInducers, oxcarbazepine, topiramate, valproate", "enzymeInducers"],
    severity: "moderate",
    message:
      "Enzyme induction can change the level of either medicine. Monitor the response or the levels.",
  },
  {
    between: [
      "sulfonylureas, repaglinide, statins, opioids, levothyroxine, fluconazole, terbinafine, mycophenolate",
      "rifamycins",
    ],
    severity: "moderate",
    message: "Enzyme induction lowers the other medicine's level, and it may stop working.",
  },
  {
    between: [
      "praziquantel, lurasidone, dronedarone, irinotecan, vandetanib, tamoxifen",
      "enzymeInducers",
    ],
    severity: "major",
    message:
      "Enzyme induction removes most of the other medicine, and treatment may fail. Avoid the combination.",
  },
];
