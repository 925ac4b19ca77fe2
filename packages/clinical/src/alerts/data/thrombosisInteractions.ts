import type { InteractionDefinition } from "./interactionDefinition";

export const THROMBOSIS_INTERACTIONS: InteractionDefinition[] = [
  {
    between: ["tranexamic acid", "systemicOestrogens, hormonal contraceptive"],
    severity: "major",
    message: {
      en: "With an oestrogen or a combined contraceptive, the risk of thrombosis rises. Avoid the combination.",
      "pt-BR":
        "Com estrogênio ou anticoncepcional combinado, o risco de trombose aumenta. Evite a associação.",
    },
  },
  {
    between: [
      "tranexamic acid",
      "thrombogenicDrugs, norethisterone, medroxyprogesterone, cyproterone, tretinoin",
    ],
    severity: "moderate",
    message: {
      en: "Both raise the risk of thrombosis. Ask about other risk factors.",
      "pt-BR": "Ambos aumentam o risco de trombose. Pergunte sobre outros fatores de risco.",
    },
  },
  {
    between: ["thrombogenicDrugs", "thrombogenicDrugs"],
    severity: "moderate",
    message: {
      en: "Both raise the risk of thrombosis. Ask about other risk factors.",
      "pt-BR": "Ambos aumentam o risco de trombose. Pergunte sobre outros fatores de risco.",
    },
  },
  {
    between: ["anticoagulants", "systemicOestrogens, raloxifene, tibolone, tranexamic acid"],
    severity: "moderate",
    message: {
      en: "One promotes the clotting that the other is meant to prevent. Review the need for both.",
      "pt-BR":
        "Um favorece a coagulação que o outro deve prevenir. Reavalie a necessidade de ambos.",
    },
  },
  {
    between: ["systemicOestrogens, tibolone", "tamoxifen, anastrozole, letrozole"],
    severity: "major",
    message: {
      en: "The hormone opposes the breast cancer treatment and adds a risk of thrombosis. Avoid the combination.",
      "pt-BR":
        "O hormônio antagoniza o tratamento do câncer de mama e acrescenta risco de trombose. Evite a associação.",
    },
  },
];
