import { defineStarter, joinLines, type StarterBlank } from "./starterTemplate";

export const SOCIAL_SECURITY_BLANKS: readonly StarterBlank[] = [
  { name: { en: "Occupation", "pt-BR": "Ocupação" }, type: "text" },
  {
    name: { en: "Onset of symptoms", "pt-BR": "Início dos sintomas" },
    type: "date",
    isOptional: true,
  },
  { name: { en: "Course of the illness", "pt-BR": "Evolução do quadro" }, type: "paragraph" },
  { name: { en: "Limitations at work", "pt-BR": "Limitações para o trabalho" }, type: "paragraph" },
  {
    name: { en: "Expected recovery", "pt-BR": "Recuperação esperada" },
    type: "choice",
    options: [
      { en: "Full", "pt-BR": "Completa" },
      { en: "Partial", "pt-BR": "Parcial" },
      { en: "Uncertain", "pt-BR": "Incerta" },
      { en: "Unlikely", "pt-BR": "Improvável" },
    ],
  },
  {
    name: { en: "Days of leave", "pt-BR": "Dias de afastamento" },
    type: "number",
    role: "leaveDays",
  },
  {
    name: { en: "First day of leave", "pt-BR": "Primeiro dia do afastamento" },
    type: "date",
    role: "leaveStart",
  },
];

// It is a report, so that its diagnosis needs the patient's agreement.
export const SOCIAL_SECURITY_REPORT = defineStarter({
  id: "social-security-report",
  name: { en: "Social-security report", "pt-BR": "Relatório para o INSS" },
  professions: ["doctor"],
  kind: "report",
  blanks: SOCIAL_SECURITY_BLANKS,
  wording: {
    en: {
      title: "Medical report for social security",
      fields: {
        history: joinLines(
          "Occupation: [[Occupation]]",
          "Onset of symptoms: [[Onset of symptoms]]",
          "[[Course of the illness]]",
        ),
        limitations: "[[Limitations at work]]",
        prognosis: joinLines(
          "Expected recovery: [[Expected recovery]]",
          "",
          "I recommend leave from work, subject to the social-security examiner's assessment.",
          "Days of leave: [[Days of leave]]",
          "First day: [[First day of leave]]",
          "Last day: {{leave.lastDay}}",
        ),
      },
    },
    "pt-BR": {
      title: "Relatório médico para a Previdência Social",
      fields: {
        history: joinLines(
          "Ocupação: [[Ocupação]]",
          "Início dos sintomas: [[Início dos sintomas]]",
          "[[Evolução do quadro]]",
        ),
        limitations: "[[Limitações para o trabalho]]",
        prognosis: joinLines(
          "Recuperação esperada: [[Recuperação esperada]]",
          "",
          "Recomendo o afastamento do trabalho, a critério da perícia médica.",
          "Dias de afastamento: [[Dias de afastamento]]",
          "Primeiro dia: [[Primeiro dia do afastamento]]",
          "Último dia: {{leave.lastDay}}",
        ),
      },
    },
  },
});
