import { defineTranslations } from "../../i18n/defineTranslations";

export const editorsTranslations = defineTranslations({
  en: {
    blanks: {
      chart: "Chart",
      subtitle: "Each answer prints wherever its blank appears.",
      title: "Fill in the blanks",
    },
    extras: {
      notesLabel: "Notes to print",
      subtitle: "Optional. Empty sections do not print.",
      title: "Anything else",
      titleLabel: "Printed title",
    },
    fields: {
      diagnosisConsent: "The patient agreed to the diagnosis being stated",
      includeAllergies: "Include allergies",
      listHint: "One on each line.",
    },
    letter: {
      subtitle: "It prints exactly as you type it.",
      textLabel: "Text",
      title: "Your letter",
      titleLabel: "Title",
    },
    medicines: {
      amount: "Amount carried",
      amountOf: "Amount carried of {{medicine}}",
      confirmList: "Use the list as ticked",
      empty: "No current medicines are on record.",
      inDraft: "In a draft prescription",
      inDraftHint: "These print if the prescription is signed first, or together with this letter.",
    },
    mergeToolbar: {
      insert: "Insert {{label}}",
      name: "Insert into {{fieldLabel}}",
      newBlank: "Blank",
      newBlankName: "Name of the blank",
    },
    plan: {
      add: "Add procedure",
      fee: "Fee (R$)",
      feeHint: "For all these teeth",
      invalidTotal: "Check the fees",
      procedure: "Procedure",
      rowName: "Item {{number}}",
      teeth: "Teeth",
      total: "Total",
    },
    rowRemoval: {
      message: "What you wrote in it will be lost.",
      title: "Remove {{itemName}}?",
    },
    sectionStyles: {
      bullets: "Bullets",
      numbers: "Numbers",
      text: "Plain",
    },
    sections: {
      addList: "Add list",
      addSection: "Add section",
      content: "Content",
      heading: "Heading",
      items: "Items, one on each line",
      rowName: "Section {{number}}",
      style: "Layout",
    },
    signAgain: {
      message:
        "Its wording changed after it was signed, so that signature does not print. Have it signed again, on the screen or in ink.",
      title: "This consent must be signed again",
    },
    signature: {
      hint: "Left unsigned, the consent prints a line for ink.",
      incomplete: "Finish the consent before it is signed. {{problem}}",
      missingChoice: "Choose how it will be signed.",
      remove: "Remove signature",
      sign: "Sign on the screen",
      signedHint: "If the wording changes, it needs a new signature.",
      signedTitle: "Signed on the screen",
      title: "Signature",
      useInk: "Leave it for ink",
    },
    signatureSheet: {
      accept: "Accept signature",
      clear: "Clear",
      instruction: "Read it, then sign at the end",
      pad: "Signature pad",
      signatureOf: "Signature of {{name}}",
    },
    stillTaking: {
      message:
        "{{courseName}} has no stated duration, and has not been confirmed for 30 days or more.",
      title: "Still taking?",
    },
    unknownFields: {
      error: "Remove it before issuing.",
      remove: "Remove from the draft",
      title: "Not part of this form",
    },
  },
  "pt-BR": {
    blanks: {
      chart: "Odontograma",
      subtitle: "Cada resposta é impressa onde sua lacuna aparece.",
      title: "Preencha as lacunas",
    },
    extras: {
      notesLabel: "Observações a imprimir",
      subtitle: "Opcional. Seções vazias não são impressas.",
      title: "Complemento",
      titleLabel: "Título impresso",
    },
    fields: {
      diagnosisConsent: "O paciente autorizou informar o diagnóstico",
      includeAllergies: "Incluir alergias",
      listHint: "Um item por linha.",
    },
    letter: {
      subtitle: "É impressa exatamente como você digitar.",
      textLabel: "Texto",
      title: "Sua carta",
      titleLabel: "Título",
    },
    medicines: {
      amount: "Quantidade transportada",
      amountOf: "Quantidade transportada de {{medicine}}",
      confirmList: "Usar a lista como está",
      empty: "Nenhum medicamento em uso registrado.",
      inDraft: "Em rascunho de receita",
      inDraftHint: "São impressos se a receita for assinada antes ou junto com este documento.",
    },
    mergeToolbar: {
      insert: "Inserir {{label}}",
      name: "Inserir em {{fieldLabel}}",
      newBlank: "Lacuna",
      newBlankName: "Nome da lacuna",
    },
    plan: {
      add: "Adicionar procedimento",
      fee: "Valor (R$)",
      feeHint: "Por todos os dentes",
      invalidTotal: "Confira os valores",
      procedure: "Procedimento",
      rowName: "Item {{number}}",
      teeth: "Dentes",
      total: "Total",
    },
    rowRemoval: {
      message: "O conteúdo digitado será perdido.",
      title: "Remover {{itemName}}?",
    },
    sectionStyles: {
      bullets: "Tópicos",
      numbers: "Números",
      text: "Texto",
    },
    sections: {
      addList: "Adicionar lista",
      addSection: "Adicionar seção",
      content: "Conteúdo",
      heading: "Subtítulo",
      items: "Itens, um por linha",
      rowName: "Seção {{number}}",
      style: "Formato",
    },
    signAgain: {
      message:
        "O texto mudou depois da assinatura, que por isso não será impressa. Colha outra, na tela ou à caneta.",
      title: "Este termo precisa ser assinado de novo",
    },
    signature: {
      hint: "Sem assinatura na tela, o termo sai com uma linha para assinar à caneta.",
      incomplete: "Conclua o termo antes de colher a assinatura. {{problem}}",
      missingChoice: "Escolha como o termo será assinado.",
      remove: "Remover assinatura",
      sign: "Assinar na tela",
      signedHint: "Se o texto mudar, será preciso assinar de novo.",
      signedTitle: "Assinado na tela",
      title: "Assinatura",
      useInk: "Assinar à caneta",
    },
    signatureSheet: {
      accept: "Confirmar assinatura",
      clear: "Limpar",
      instruction: "Leia e assine no final",
      pad: "Área de assinatura",
      signatureOf: "Assinatura de {{name}}",
    },
    stillTaking: {
      message:
        "{{courseName}} não tem duração definida, e o uso não é confirmado há 30 dias ou mais.",
      title: "Ainda em uso?",
    },
    unknownFields: {
      error: "Remova antes de emitir.",
      remove: "Remover do rascunho",
      title: "Não faz parte deste formulário",
    },
  },
});
