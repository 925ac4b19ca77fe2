import type { Localized } from "../../common";

export const TOOTH_BLANK_NAME: Localized = { en: "Tooth", "pt-BR": "Dente" };

/** Every blank of the starter templates. */
export const STARTER_BLANK_NAMES: readonly Localized[] = [
  TOOTH_BLANK_NAME,
  { en: "Blood pressure", "pt-BR": "Pressão arterial" },
  { en: "Days until removal", "pt-BR": "Dias até a retirada" },
  { en: "Duration", "pt-BR": "Tempo de evolução" },
  { en: "Imaging study", "pt-BR": "Exame de imagem" },
  { en: "Last day", "pt-BR": "Último dia de uso" },
  { en: "Main problem", "pt-BR": "Queixa principal" },
  { en: "Medicine and dose", "pt-BR": "Medicamento e dose" },
  { en: "Purpose of the study", "pt-BR": "Finalidade do exame" },
  { en: "Site", "pt-BR": "Local da sutura" },
  { en: "Time of day", "pt-BR": "Horário da dose" },
  { en: "Under care since", "pt-BR": "Em acompanhamento desde" },
];
