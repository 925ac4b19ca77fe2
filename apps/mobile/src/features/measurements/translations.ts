import { defineTranslations } from "../../i18n/defineTranslations";

export const measurementsTranslations = defineTranslations({
  en: {
    custom: { name: "Name of the value", unit: "Unit" },
    detail: {
      recorded: "Recorded on {{date}}",
      struck: "Struck out on {{date}}",
      subject: "the values",
      title: "Values",
      unsyncedMessage: "A value can be struck out once it has synced.",
      unsyncedTitle: "Saved on this phone",
    },
    field: {
      lastValue: "{{value}} on {{date}}",
      question: "This can be read in two ways. Which is it?",
    },
    form: {
      date: "Measured or sampled on",
      empty: "Enter at least one value.",
      save: "Save values",
      saved: "Values saved",
      savedOnPhone: "Values saved on this phone",
      title: "Add values",
    },
    search: {
      close: "Close search",
      custom: "Not listed",
      label: "Find a value",
      open: "Other value",
      suggestions: "Matching values",
    },
    strike: {
      action: "Strike out",
      actionName: "Strike out {{value}}",
      done: "Value struck out",
      message:
        "{{value}}, {{date}}. It leaves charts, new letters and exports, and stays on the timeline, struck out. This cannot be undone.",
      title: "Strike out this value?",
    },
    timeline: { struck: "struck out" },
  },
  "pt-BR": {
    custom: { name: "Nome da medida", unit: "Unidade" },
    detail: {
      recorded: "Registro feito em {{date}}",
      struck: "Valor anulado em {{date}}",
      subject: "as medidas",
      title: "Medidas",
      unsyncedMessage: "Depois de sincronizar, será possível anular um valor.",
      unsyncedTitle: "Salvo neste celular",
    },
    field: {
      lastValue: "{{value}} em {{date}}",
      question: "Há duas leituras. Qual é a certa?",
    },
    form: {
      date: "Data da medida ou da coleta",
      empty: "Informe ao menos um valor.",
      save: "Salvar medidas",
      saved: "Medidas salvas",
      savedOnPhone: "Medidas salvas neste celular",
      title: "Adicionar medidas",
    },
    search: {
      close: "Fechar busca",
      custom: "Não está na lista",
      label: "Medida ou exame",
      open: "Outra medida",
      suggestions: "Medidas encontradas",
    },
    strike: {
      action: "Anular",
      actionName: "Anular {{value}}",
      done: "Valor anulado",
      message:
        "{{value}}, {{date}}. O valor sai de gráficos, novas cartas e exportações, e fica riscado na linha do tempo. Não é possível desfazer.",
      title: "Anular este valor?",
    },
    timeline: { struck: "valor anulado" },
  },
});
