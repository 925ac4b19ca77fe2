import type { Localized } from "../../common";
import { SCHOOL_BLANKS } from "./medicineAtSchool";
import { SOCIAL_SECURITY_BLANKS } from "./socialSecurityReport";
import { SURGICAL_RISK_BLANKS } from "./surgicalRisk";

export const TOOTH_BLANK_NAME: Localized = { en: "Tooth", "pt-BR": "Dente" };

/** Every blank of the starter templates. */
export const STARTER_BLANK_NAMES: readonly Localized[] = [
  TOOTH_BLANK_NAME,
  { en: "Blood pressure", "pt-BR": "Pressão arterial" },
  { en: "Days until removal", "pt-BR": "Dias até a retirada" },
  { en: "Duration", "pt-BR": "Tempo de evolução" },
  { en: "Imaging study", "pt-BR": "Exame de imagem" },
  { en: "Main problem", "pt-BR": "Queixa principal" },
  { en: "Purpose of the study", "pt-BR": "Finalidade do exame" },
  { en: "Site", "pt-BR": "Local da sutura" },
  { en: "Under care since", "pt-BR": "Em acompanhamento desde" },
  ...[...SCHOOL_BLANKS, ...SOCIAL_SECURITY_BLANKS, ...SURGICAL_RISK_BLANKS].map(({ name }) => name),
];
