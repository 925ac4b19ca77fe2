import { defineStarter, joinLines, type StarterBlank } from "./starterTemplate";

export const SCHOOL_BLANKS: readonly StarterBlank[] = [
  { name: { en: "Medicine and dose", "pt-BR": "Medicamento e dose" }, type: "text" },
  {
    name: { en: "How it is given", "pt-BR": "Via de administração" },
    type: "choice",
    options: [
      { en: "By mouth", "pt-BR": "Oral" },
      { en: "Inhaled", "pt-BR": "Inalatória" },
      { en: "On the skin", "pt-BR": "Na pele" },
      { en: "Eye, ear or nose drops", "pt-BR": "Nos olhos, ouvidos ou nariz" },
      { en: "Injection", "pt-BR": "Injetável" },
    ],
    isOptional: true,
  },
  { name: { en: "Time of day", "pt-BR": "Horário da dose" }, type: "text" },
  {
    name: { en: "Only in case of", "pt-BR": "Somente em caso de" },
    type: "text",
    isOptional: true,
  },
  { name: { en: "Last day", "pt-BR": "Último dia de uso" }, type: "date" },
  {
    name: { en: "Other instructions", "pt-BR": "Outras orientações" },
    type: "paragraph",
    isOptional: true,
  },
];

export const MEDICINE_AT_SCHOOL = defineStarter({
  id: "medicine-at-school",
  name: { en: "Medicine at school", "pt-BR": "Medicação na escola" },
  professions: ["doctor", "dentist"],
  kind: "letter",
  blanks: SCHOOL_BLANKS,
  wording: {
    en: {
      title: "Medicine during school hours",
      bodyText: joinLines(
        "To the school,",
        "",
        "{{patient.name}}, aged {{patient.age}}, needs this medicine during school hours.",
        "",
        "Medicine and dose: [[Medicine and dose]]",
        "How it is given: [[How it is given]]",
        "Time: [[Time of day]]",
        "Only in case of: [[Only in case of]]",
        "Last day: [[Last day]]",
        "",
        "Please keep it in its original packaging, and contact the family at once if there is any reaction.",
      ),
      fields: {
        sections: [
          { heading: "Other instructions", style: "text", text: "[[Other instructions]]" },
          { heading: "Allergies", style: "text", text: "{{patient.allergies}}" },
        ],
      },
    },
    "pt-BR": {
      title: "Medicação em horário escolar",
      bodyText: joinLines(
        "À escola,",
        "",
        "{{patient.name}}, {{patient.age}}, necessita receber este medicamento em horário escolar.",
        "",
        "Medicamento e dose: [[Medicamento e dose]]",
        "Via de administração: [[Via de administração]]",
        "Horário: [[Horário da dose]]",
        "Somente em caso de: [[Somente em caso de]]",
        "Último dia: [[Último dia de uso]]",
        "",
        "Solicito manter o medicamento na embalagem original e avisar a família imediatamente em caso de qualquer reação.",
      ),
      fields: {
        sections: [
          { heading: "Outras orientações", style: "text", text: "[[Outras orientações]]" },
          { heading: "Alergias", style: "text", text: "{{patient.allergies}}" },
        ],
      },
    },
  },
});
