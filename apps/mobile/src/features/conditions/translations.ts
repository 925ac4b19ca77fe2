import { defineTranslations } from "../../i18n/defineTranslations";

export const conditionsTranslations = defineTranslations({
  en: {
    duplicate: {
      active: "Already listed: {{name}}",
      open: "Open that one",
      resolved: "Listed as resolved: {{name}}",
    },
    fields: {
      codeRemoved: "The name changed, so {{code}} was cleared.",
      icdCode: "ICD-10",
      keepCode: "Keep code",
      kind: "Type",
      name: "Condition or past procedure",
      namePlaceholder: "Name, abbreviation or code",
      optional: "Optional",
      private: "Private",
      privateHint: "Left out of letters unless you tick it.",
      privateSuggested: "Suggested for this diagnosis. Left out of letters unless you tick it.",
      sincePlaceholder: "Year or date",
      status: "Status",
    },
    form: {
      editTitle: "Edit condition",
      missingMessage: "It was removed from this record.",
      missingTitle: "Condition not found",
      newTitle: "Add condition",
      save: "Save condition",
    },
    groups: { active: "Active", procedures: "Past procedures", resolved: "Resolved" },
    kind: { condition: "Condition", procedure: "Procedure" },
    list: {
      emptyMessage: "Record diagnoses and past procedures once, and letters will offer them.",
      emptyTitle: "No conditions recorded",
      repeated: "Listed twice",
      subject: "the conditions",
      title: "Conditions",
    },
    removal: {
      action: "Remove as entered by mistake",
      done: "Condition removed",
      message:
        "Remove it only if it was entered by mistake. It leaves letters and exports, and stays struck out on the timeline. Issued documents do not change.",
      title: "Remove {{name}}?",
    },
    saved: { savedOnPhone: "Condition saved on this phone", synced: "Condition saved" },
    since: { condition: "Since", procedure: "When" },
    suggestions: { label: "Suggested conditions", own: "In this record" },
  },
  "pt-BR": {
    duplicate: {
      active: "Já consta: {{name}}",
      open: "Abrir o registro",
      resolved: "Já consta como resolvida: {{name}}",
    },
    fields: {
      codeRemoved: "O nome mudou, e o CID {{code}} foi apagado.",
      icdCode: "CID-10",
      keepCode: "Manter CID",
      kind: "Tipo",
      name: "Condição ou procedimento anterior",
      namePlaceholder: "Nome, sigla ou CID",
      optional: "Opcional",
      private: "Sigilosa",
      privateHint: "Só entra em cartas se você marcar.",
      privateSuggested: "Sugerido para este diagnóstico. Só entra em cartas se você marcar.",
      sincePlaceholder: "Ano ou data",
      status: "Situação",
    },
    form: {
      editTitle: "Editar condição",
      missingMessage: "Ela foi removida deste prontuário.",
      missingTitle: "Condição não encontrada",
      newTitle: "Incluir condição",
      save: "Salvar condição",
    },
    groups: { active: "Ativas", procedures: "Procedimentos anteriores", resolved: "Resolvidas" },
    kind: { condition: "Condição", procedure: "Procedimento" },
    list: {
      emptyMessage:
        "Registre diagnósticos e procedimentos anteriores uma vez, e use-os nas cartas.",
      emptyTitle: "Nenhuma condição registrada",
      repeated: "Repetida",
      subject: "as condições",
      title: "Condições",
    },
    removal: {
      action: "Remover registro feito por engano",
      done: "Condição removida",
      message:
        "Remova só o que foi registrado por engano. O registro sai das cartas e exportações e fica riscado na linha do tempo. Documentos emitidos não mudam.",
      title: "Remover {{name}}?",
    },
    saved: { savedOnPhone: "Condição salva neste celular", synced: "Condição salva" },
    since: { condition: "Desde", procedure: "Quando" },
    suggestions: { label: "Condições sugeridas", own: "Neste prontuário" },
  },
});
