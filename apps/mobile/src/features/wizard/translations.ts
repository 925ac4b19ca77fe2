import { defineTranslations } from "../../i18n/defineTranslations";

export const wizardTranslations = defineTranslations({
  en: {
    addAnother: {
      label: "Add another document",
      name: "Add another document",
      signNow_one: "Review and sign {{count}} draft",
      signNow_other: "Review and sign {{count}} drafts",
    },
    checklist: {
      answer: "Answer",
      editDraft: "Edit {{label}}",
      incomplete: "Incomplete",
      subtitle: "The ticked ones are issued together, or not at all.",
      title: "Drafts",
      unanswered: "Not answered yet",
    },
    batch: {
      emptyMessage: "Issued documents are in the patient's history.",
      emptyTitle: "No drafts to sign",
      issue: "Issue {{selectedCount}} documents",
      subject: "the drafts",
      title: "Sign together",
    },
    batchBlockers: {
      competingDoses:
        "Two prescriptions dose {{drugName}} differently. Untick one, and sign it afterwards.",
      incomplete: "Finish or untick each incomplete draft.",
      noSelection: "Tick at least one draft.",
      openQuestion: "A prescription still needs your answer.",
      tooMany: "Tick at most {{maxCount}} drafts.",
    },
    changes: {
      omitted: "Left out of this renewal: {{names}}",
      subtitle: "In the medicine list. This is not printed.",
    },
    draft: {
      kept: "Kept as a draft for {{patientName}}",
      showPreview: "Preview",
      subject: "the draft",
      title: "Draft",
    },
    draftMenu: {
      discard: "Discard draft",
      discardHint: "Delete what you have written",
      discardMessage: "It is deleted from all your devices. This cannot be undone.",
      discardTitle: "Discard this draft?",
      discarded: "Draft discarded",
      optionsTitle: "Draft options",
    },
    issue: {
      archivedPatient: "Restore this patient to issue.",
      offlineMessage: "Your work is kept as a draft.",
      offlineTitle: "Connect to issue and send",
      rejectedTitle: "Nothing was issued",
      signingTitle: "Sign and issue",
      submit: "Issue",
      unreviewedAlerts_one: "{{count}} alert still needs your review.",
      unreviewedAlerts_other: "{{count}} alerts still need your review.",
    },
    issuedDocuments: {
      code: "Code {{code}}",
      signed: "Signed",
      title: "Document",
    },
    localPreview: {
      message: "This preview was made on this phone. It updates when you reconnect.",
      messageWithoutConditions:
        "This preview was made on this phone, without the patient's conditions and values. It updates when you reconnect.",
      messageWithoutHistory:
        "This preview was made on this phone, without the patient's current medicines, conditions and values. It updates when you reconnect.",
      messageWithoutMedicines:
        "This preview was made on this phone, without the patient's current medicines. It updates when you reconnect.",
      title: "Alerts have not been checked",
    },
    preview: {
      openQuestion: "Go back and answer the question about a current medicine.",
      region: "Preview",
      subject: "the preview",
      title: "Check and sign",
    },
    replacement: {
      cancelledTitle: "The original is already cancelled",
      original: "{{label}}, issued on {{date}} with code {{code}}.",
      title: "Issuing this cancels the original",
      unlink: "Make this a separate document",
    },
    saveFailure: {
      rejectedTitle: "This draft is only on this phone",
      storageMessage: "Free some space on this phone, or connect.",
      storageTitle: "This draft is not saved",
    },
    saveStatus: {
      failed: "Save failed",
      saved: "Saved",
      savedOnPhone: "Saved on this phone",
      saving: "Saving",
      untouched: "Draft",
    },
    sendScreen: {
      subtitle: "Choose how to send",
      title: "Signed and issued",
    },
    steps: {
      patientTitle: "Choose the patient",
      progress: "Step {{stepNumber}} of {{stepCount}}",
      typeTitle: "New document",
    },
    typePicker: {
      clinical: "Prescribe, request, certify",
      createOwn: "Create a document of your own",
      general: "General documents",
      pinned: "My documents",
    },
  },
  "pt-BR": {
    addAnother: {
      label: "Outro documento",
      name: "Adicionar outro documento",
      signNow_one: "Revisar e assinar {{count}} rascunho",
      signNow_other: "Revisar e assinar {{count}} rascunhos",
    },
    checklist: {
      answer: "Responder",
      editDraft: "Editar {{label}}",
      incomplete: "Incompleto",
      subtitle: "Os marcados são emitidos juntos: todos ou nenhum.",
      title: "Rascunhos",
      unanswered: "Ainda sem resposta",
    },
    batch: {
      emptyMessage: "Os documentos emitidos estão no histórico do paciente.",
      emptyTitle: "Nenhum rascunho para assinar",
      issue: "Emitir {{selectedCount}} documentos",
      subject: "os rascunhos",
      title: "Assinar juntos",
    },
    batchBlockers: {
      competingDoses:
        "Duas receitas têm posologias diferentes de {{drugName}}. Desmarque uma e assine-a depois.",
      incomplete: "Conclua ou desmarque cada rascunho incompleto.",
      noSelection: "Marque pelo menos um rascunho.",
      openQuestion: "Uma receita ainda precisa da sua resposta.",
      tooMany: "Marque no máximo {{maxCount}} rascunhos.",
    },
    changes: {
      omitted: "Fora desta renovação: {{names}}",
      subtitle: "Na lista de medicamentos. Isto não é impresso.",
    },
    draft: {
      kept: "Rascunho mantido para {{patientName}}",
      showPreview: "Ver prévia",
      subject: "o rascunho",
      title: "Rascunho",
    },
    draftMenu: {
      discard: "Descartar rascunho",
      discardHint: "Excluir o que você escreveu",
      discardMessage: "Ele será excluído de todos os seus aparelhos. Não é possível desfazer.",
      discardTitle: "Descartar este rascunho?",
      discarded: "Rascunho descartado",
      optionsTitle: "Opções do rascunho",
    },
    issue: {
      archivedPatient: "Restaure o cadastro para emitir.",
      offlineMessage: "O que você escreveu fica salvo como rascunho.",
      offlineTitle: "Conecte-se para emitir e enviar",
      rejectedTitle: "Nada foi emitido",
      signingTitle: "Assinar e emitir",
      submit: "Emitir",
      unreviewedAlerts_one: "Falta revisar {{count}} alerta.",
      unreviewedAlerts_other: "Falta revisar {{count}} alertas.",
    },
    issuedDocuments: {
      code: "Código {{code}}",
      signed: "Assinado",
      title: "Documento",
    },
    localPreview: {
      message: "Esta prévia foi gerada neste celular. Ela será atualizada quando a conexão voltar.",
      messageWithoutConditions:
        "Esta prévia foi gerada neste celular, sem as condições e medidas do paciente. Ela será atualizada quando a conexão voltar.",
      messageWithoutHistory:
        "Esta prévia foi gerada neste celular, sem os medicamentos em uso, as condições e as medidas do paciente. Ela será atualizada quando a conexão voltar.",
      messageWithoutMedicines:
        "Esta prévia foi gerada neste celular, sem os medicamentos em uso do paciente. Ela será atualizada quando a conexão voltar.",
      title: "Alertas não verificados",
    },
    preview: {
      openQuestion: "Volte e responda à pergunta sobre um medicamento em uso.",
      region: "Prévia",
      subject: "a prévia",
      title: "Conferir e assinar",
    },
    replacement: {
      cancelledTitle: "O original já foi cancelado",
      original: "{{label}}, com emissão em {{date}} e código {{code}}.",
      title: "A emissão cancela o original",
      unlink: "Desvincular do original",
    },
    saveFailure: {
      rejectedTitle: "Este rascunho está só neste celular",
      storageMessage: "Libere espaço neste celular ou conecte-se.",
      storageTitle: "Este rascunho não está salvo",
    },
    saveStatus: {
      failed: "Falha ao salvar",
      saved: "Salvo",
      savedOnPhone: "Salvo neste celular",
      saving: "Salvando",
      untouched: "Rascunho",
    },
    sendScreen: {
      subtitle: "Escolha como enviar",
      title: "Assinado e emitido",
    },
    steps: {
      patientTitle: "Escolha o paciente",
      progress: "Passo {{stepNumber}} de {{stepCount}}",
      typeTitle: "Novo documento",
    },
    typePicker: {
      clinical: "Prescrever, solicitar, atestar",
      createOwn: "Criar um documento próprio",
      general: "Documentos gerais",
      pinned: "Meus documentos",
    },
  },
});
