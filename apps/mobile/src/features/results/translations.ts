import { defineTranslations } from "../../i18n/defineTranslations";

export const resultsTranslations = defineTranslations({
  en: {
    chart: {
      name: "Treatment and response",
      noMedicines: "No medicines in this period.",
      noValues: "No values in this period. Choose a longer one.",
      plot_one: "{{name}}: {{last}}. Show what was being taken",
      plot_other:
        "{{name}}: {{count}} values, from {{first}} to {{last}}. Show what was being taken",
      showList: "Show as list",
    },
    dosing: {
      egfrNotLoaded: "eGFR not loaded",
      loadingWeight: "Loading the weight…",
      noWeight: "No weight recorded",
      weightNotLoaded: "Weight not loaded",
    },
    list: {
      sameMedicines: "Same medicines as above",
      showMore: "Show earlier values",
      title: "Values",
    },
    panel: {
      add: "Add values",
      choices: "Value on the chart",
      emptyMessage: "Add a pressure, a weight or a lab result to see it beside the medicines.",
      emptyTitle: "No results yet",
      latest: "Latest results",
      previous: "Before: {{value}}",
      subject: "the results",
    },
    point: {
      next: "Next value",
      open: "Open entry",
      previous: "Previous value",
      title: "Chosen value",
    },
    taken: {
      ended: "until that day",
      incomplete: "Older courses may be missing.",
      none: "No medicine recorded for that day.",
      notLoaded: "The medicines are not loaded.",
      started: "started that day",
      title: "Taking that day",
      unstated: "duration not stated",
    },
  },
  "pt-BR": {
    chart: {
      name: "Tratamento e resposta",
      noMedicines: "Nenhum medicamento neste período.",
      noValues: "Nenhuma medida neste período. Escolha um mais longo.",
      plot_one: "{{name}}: {{last}}. Ver o que estava em uso",
      plot_other: "{{name}}: {{count}} medidas, de {{first}} a {{last}}. Ver o que estava em uso",
      showList: "Ver lista",
    },
    dosing: {
      egfrNotLoaded: "TFGe não carregada",
      loadingWeight: "Carregando o peso…",
      noWeight: "Peso não registrado",
      weightNotLoaded: "Peso não carregado",
    },
    list: {
      sameMedicines: "Mesmos medicamentos acima",
      showMore: "Ver medidas anteriores",
      title: "Medidas",
    },
    panel: {
      add: "Adicionar medidas",
      choices: "Medida no gráfico",
      emptyMessage: "Registre pressão, peso ou um exame para acompanhar junto com os medicamentos.",
      emptyTitle: "Nenhum resultado ainda",
      latest: "Últimos resultados",
      previous: "Antes: {{value}}",
      subject: "os resultados",
    },
    point: {
      next: "Próxima medida",
      open: "Abrir registro",
      previous: "Medida anterior",
      title: "Medida escolhida",
    },
    taken: {
      ended: "até esse dia",
      incomplete: "Podem faltar tratamentos antigos.",
      none: "Nenhum medicamento registrado nesse dia.",
      notLoaded: "Os medicamentos não foram carregados.",
      started: "início nesse dia",
      title: "Em uso nesse dia",
      unstated: "duração não informada",
    },
  },
});
