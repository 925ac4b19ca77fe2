import type { InteractionDefinition } from "./interactionDefinition";

export const THROMBOSIS_INTERACTIONS: InteractionDefinition[] = [
  {
    between: ["tranexamic acid", "systemicOestrogens, hormonal contraceptive"],
    severity: "major",
    message:
      "With an oestrogen or a combined contraceptive, the risk of thrombosis rises. Avoid the combination.",
  },
  {
    between: [
      "tranexamic acid",
      "thrombogenicDrugs, norethisterone, medroxyprogesterone, cyproterone, tretinoin",
    ],
    severity: "moderate",
    message: "Both raise the risk of thrombosis. Ask about other risk factors.",
  },
  {
    between: ["thrombogenicDrugs", "thrombogenicDrugs"],
    severity: "moderate",
    message: "Both raise the risk of thrombosis. Ask about other risk factors.",
  },
  {
    between: ["anticoagulants", "systemicOestrogens, raloxifene, tibolone, tranexamic acid"],
    severity: "moderate",
    message:
      "One promotes the clotting that the other is meant to prevent. Review the need for both.",
  },
  {
    between: ["systemicOestrogens, tibolone", "tamoxifen, anastrozole, letrozole"],
    severity: "major",
    message:
      "The hormone opposes the breast cancer treatment and adds a risk of thrombosis. Avoid the combination.",
  },
];
