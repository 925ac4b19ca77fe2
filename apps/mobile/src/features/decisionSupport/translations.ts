import { defineTranslations } from "../../i18n/defineTranslations";

export const decisionSupportTranslations = defineTranslations({
  en: {
    alert: {
      none: "None of Rubrica’s rules matched. They cover common allergies and interactions only, and not doses, age, pregnancy or kidney function.",
      reviewed: "I have reviewed this alert",
    },
    alertKind: {
      allergy: "allergy",
      duplicate: "duplication",
      interaction: "interaction",
      reaction: "adverse reaction",
      stop: "stopped before",
    },
    alertTitle: {
      major: "Major alert: {{kind}}",
      minor: "Minor alert: {{kind}}",
      moderate: "Moderate alert: {{kind}}",
    },
    facts: {
      compoundId: "PubChem CID {{cid}}",
      loading: "Loading facts…",
      none: "No facts available",
      source: "From PubChem",
      subject: "the facts",
      title: "Ingredient facts",
      weight: "{{weight}} g/mol",
    },
    listCheck: {
      addAllergy: "Add allergy",
      addDrug: "Add drug",
      allergies: "Allergies (optional)",
      drugs: "Drugs",
      emptyHint: "Add two or more drugs, or a drug and an allergy.",
      pendingHint: "Tap + to include what you typed in the check.",
      subject: "the alerts",
    },
    lookup: {
      name: "Drug name",
      placeholder: "Ingredient or brand",
      submit: "Look up",
    },
    nameField: {
      suggestions: "Suggestions",
    },
    rules: {
      allergies: "Allergies that alert",
      interactions: "Interactions",
      none: "Rubrica has no rules here. The label may still list some.",
      subject: "the rules",
    },
    screen: {
      disclaimer:
        "The rules were compiled by an AI model and have not been reviewed by a clinician. They are not complete, and do not replace the medicine’s label.",
      subtitle: "Advisory: you decide",
      title: "Decision support",
    },
    severity: {
      major: "Major",
      minor: "Minor",
      moderate: "Moderate",
    },
    tabs: {
      list: "Check a list",
      lookup: "Look up a drug",
    },
    unchecked: {
      allergyMessage:
        "Rubrica does not fully recognise {{names}}. Compare it with each medicine yourself.",
      allergyTitle: "Allergy not checked",
      drugMessage:
        "Rubrica does not fully recognise {{names}}. Check for allergies and interactions yourself.",
      drugTitle: "Not checked",
    },
  },
  "pt-BR": {
    alert: {
      none: "Nenhuma regra do Rubrica gerou alerta. Elas cobrem apenas alergias e interações comuns, e não doses, idade, gestação ou função renal.",
      reviewed: "Revisei este alerta",
    },
    alertKind: {
      allergy: "alergia",
      duplicate: "duplicidade",
      interaction: "interação",
      reaction: "reação adversa",
      stop: "suspensão anterior",
    },
    alertTitle: {
      major: "Alerta grave: {{kind}}",
      minor: "Alerta leve: {{kind}}",
      moderate: "Alerta moderado: {{kind}}",
    },
    facts: {
      compoundId: "Código no PubChem: {{cid}}",
      loading: "Carregando dados…",
      none: "Nenhum dado disponível",
      source: "Fonte: PubChem",
      subject: "os dados químicos",
      title: "Dados químicos",
      weight: "{{weight}} g/mol",
    },
    listCheck: {
      addAllergy: "Adicionar alergia",
      addDrug: "Adicionar fármaco",
      allergies: "Alergias (opcional)",
      drugs: "Fármacos",
      emptyHint: "Adicione dois ou mais fármacos, ou um fármaco e uma alergia.",
      pendingHint: "Toque em + para incluir na verificação o que digitou.",
      subject: "os alertas",
    },
    lookup: {
      name: "Nome do fármaco",
      placeholder: "Princípio ativo ou marca",
      submit: "Consultar",
    },
    nameField: {
      suggestions: "Sugestões",
    },
    rules: {
      allergies: "Alergias que geram alerta",
      interactions: "Interações",
      none: "O Rubrica não tem regras aqui. Ainda assim, a bula pode trazer restrições.",
      subject: "as regras",
    },
    screen: {
      disclaimer:
        "As regras foram compiladas e traduzidas por um modelo de IA, sem revisão de profissional de saúde. Não são completas e não substituem a bula.",
      subtitle: "Orientativo: você decide",
      title: "Apoio à decisão",
    },
    severity: {
      major: "Grave",
      minor: "Leve",
      moderate: "Moderada",
    },
    tabs: {
      list: "Verificar lista",
      lookup: "Consultar fármaco",
    },
    unchecked: {
      allergyMessage:
        "O Rubrica não reconhece {{names}} por completo. Compare com cada medicamento por conta própria.",
      allergyTitle: "Alergia não verificada",
      drugMessage:
        "O Rubrica não reconhece {{names}} por completo. Verifique alergias e interações por conta própria.",
      drugTitle: "Não verificado",
    },
  },
});
