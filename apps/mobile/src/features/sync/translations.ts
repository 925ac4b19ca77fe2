import { defineTranslations } from "../../i18n/defineTranslations";

export const syncTranslations = defineTranslations({
  en: {
    alreadySynced: {
      message: "This work is on its way to the patient's record.",
      title: "Nothing left to move",
    },
    amendmentTitle: {
      addendum: "Unfinished addendum",
      error: "Unfinished reason for an error",
    },
    badge: {
      pending: "On this phone",
      rejected: "Could not sync",
    },
    compare: {
      subject: "the existing record",
      subtitle: "Choose what to keep",
      title: "Compare records",
    },
    conflictText: {
      duplicateNote:
        "Your first save went through, so the corrected text became a second note. Mark the first as entered in error.",
      duplicateValues:
        "Your first save went through, so the corrected values became a second entry. Strike out the first ones.",
      keptAllergies:
        "Another device recorded it before your change arrived. Remove it again if it is wrong.",
      mergedNotes: "The text from both was kept. Edit the patient to check it.",
      notArchived:
        "The record that you archived has been merged into this one, which stays in your list.",
      unappliedCondition:
        "The record has: {{stored}}\nYou entered: {{edited}}\nEdit the condition if yours is right.",
      unappliedFields:
        "Another device's change arrived first, and stays. Edit the patient if yours is right:",
    },
    conflictTitle: {
      duplicateNote: "A note was saved twice",
      duplicateValues: "Values were saved twice",
      keptAllergies: "Allergy kept: {{allergies}}",
      mergedNotes: "Patient's notes changed on two devices",
      notArchived: "Not archived",
      unappliedCondition: "Condition changed on two devices",
      unappliedFields: "Not changed: {{labels}}",
    },
    copy: {
      action: "Copy",
      done: "Text copied",
      failed: "The text could not be copied.",
    },
    discardSheet: {
      changesWarning: "The changes that were not synced will be lost.",
      newPatientWarning:
        "This patient, with their drafts and notes, will be removed from this phone.",
      title: "Discard this work?",
      unreadableWarning: "It will be removed from this phone for good.",
    },
    draftText: {
      continuousUse: "Continuous use",
      days: "Days: {{days}}",
      nextStep: "Then",
      start: "From {{date}}",
    },
    errors: {
      alreadyIssued: "This document has already been issued.",
      failedAttempt: "The last attempt failed.",
      storage: "This phone could not store your work. Free some space, or connect and try again.",
    },
    itemCard: {
      keepAsDifferent: "Keep as a different person",
      merge: "Merge the two records",
      moveToExisting: "Move to the existing record",
      rejected: "Could not sync",
      showAll: "Show all",
      waitsForPatient: "Syncs after its new patient",
      willRetry: "Rubrica will try again",
      writtenAt: "Written {{time}}",
    },
    itemTitle: {
      draft: "Draft: {{label}}",
      newPatient: "New patient",
      note: "Note: {{label}}, {{date}}",
      patientEdit: "Patient details",
      pdf: "PDF: {{label}}",
      planUntick: "Undo: {{label}}, {{date}}",
      unfinishedNote: "Unfinished note: {{label}}, {{date}}",
      values: "Values, {{date}}",
    },
    move: {
      confirm: "Move",
      confirmTitle: "Move to {{name}}?",
      done: "Moved to {{name}}",
      samePatient: "Choose another patient.",
      title: "Move to a patient",
      writtenFor: "It was written for {{name}}.",
    },
    notices: {
      dismiss: "Got it",
      draftCopied: "This draft was changed on another device. Your version was kept as a copy.",
      draftMoved: "This draft is now in the record of {{name}}",
      emptyValue: "none",
    },
    patientDetail: {
      allergies: "Allergies",
      birthDate: "Birth date",
      email: "E-mail",
      guardianName: "Guardian",
      name: "Name",
      notes: "Notes",
      phone: "Phone",
      sex: "Sex",
      socialName: "Social name",
      taxId: "Tax ID",
    },
    rejection: {
      duplicate_tax_id: "Another patient already has this tax ID.",
      invalid: "A value is not valid. Retry to see which.",
      limit_reached: "The account has reached one of its limits. Retry to see which.",
      not_found: "The patient or document was not found.",
      other: "The server refused this change. Retry to see why.",
      patient_archived: "This patient is archived. Restore them first.",
      patient_deceased: "This patient has died, so this cannot be saved.",
      possible_duplicate: "A patient with this name and birth date already exists.",
      too_large: "This is too large to send.",
    },
    reminder: {
      changeCount_one: "{{count}} change on this phone",
      changeCount_other: "{{count}} changes on this phone",
      needsAttention: "Some work could not sync",
      unfinished: "Unfinished work",
    },
    unreadable: {
      alertTitle: "This work cannot be opened",
      title: "Unreadable item",
      withText: "It stays on this phone until you discard it. This is the text that it holds.",
      withoutText:
        "It may be damaged, or restored from another phone's backup. It stays here until you discard it.",
    },
    visit: {
      fileCount_one: "{{count}} file",
      fileCount_other: "{{count}} files",
      noDate: "no date",
    },
    waitingWork: {
      emptyMessage: "Drafts, patients and notes that you save without a connection wait here.",
      emptyTitle: "Everything is synced",
      subtitle: "Work kept only on this phone",
      title: "Waiting to sync",
    },
  },
  "pt-BR": {
    alreadySynced: {
      message: "Este item já está a caminho do prontuário.",
      title: "Não há mais nada para mover",
    },
    amendmentTitle: {
      addendum: "Adendo não concluído",
      error: "Motivo do engano não concluído",
    },
    badge: {
      pending: "Neste celular",
      rejected: "Não sincronizou",
    },
    compare: {
      subject: "o cadastro existente",
      subtitle: "Escolha o que manter",
      title: "Comparar cadastros",
    },
    conflictText: {
      duplicateNote:
        "A primeira tentativa já tinha sido salva, e o texto corrigido virou uma segunda anotação. Marque a primeira como registrada por engano.",
      duplicateValues:
        "A primeira tentativa já tinha sido salva, e os valores corrigidos viraram um segundo registro. Anule os primeiros.",
      keptAllergies:
        "Outro aparelho a registrou antes de sua alteração chegar. Remova de novo se estiver errada.",
      mergedNotes: "Os dois textos foram mantidos. Edite o cadastro para conferir.",
      notArchived:
        "O cadastro que você arquivou foi unificado com este, que continua na sua lista.",
      unappliedCondition:
        "No prontuário: {{stored}}\nVocê informou: {{edited}}\nEdite a condição se a sua versão estiver certa.",
      unappliedFields:
        "A alteração de outro aparelho chegou antes e foi mantida. Edite o cadastro se a sua estiver certa:",
    },
    conflictTitle: {
      duplicateNote: "Uma anotação foi salva duas vezes",
      duplicateValues: "Medidas foram salvas duas vezes",
      keptAllergies: "Alergia mantida: {{allergies}}",
      mergedNotes: "Observações alteradas em dois aparelhos",
      notArchived: "Cadastro não arquivado",
      unappliedCondition: "Condição alterada em dois aparelhos",
      unappliedFields: "Alteração não aplicada: {{labels}}",
    },
    copy: {
      action: "Copiar",
      done: "Texto copiado",
      failed: "Não foi possível copiar o texto.",
    },
    discardSheet: {
      changesWarning: "As alterações não sincronizadas serão perdidas.",
      newPatientWarning:
        "Este paciente será removido deste celular, com seus rascunhos e anotações.",
      title: "Descartar este item?",
      unreadableWarning: "Ele será removido deste celular definitivamente.",
    },
    draftText: {
      continuousUse: "Uso contínuo",
      days: "Dias: {{days}}",
      nextStep: "Depois",
      start: "A partir de {{date}}",
    },
    errors: {
      alreadyIssued: "Este documento já foi emitido.",
      failedAttempt: "A última tentativa falhou.",
      storage:
        "Não foi possível salvar neste celular. Libere espaço ou conecte-se e tente de novo.",
    },
    itemCard: {
      keepAsDifferent: "Manter como outra pessoa",
      merge: "Unificar os dois cadastros",
      moveToExisting: "Mover para o cadastro existente",
      rejected: "Não foi possível sincronizar",
      showAll: "Mostrar tudo",
      waitsForPatient: "Sincroniza após o cadastro",
      willRetry: "O Rubrica tentará de novo",
      writtenAt: "Escrito em {{time}}",
    },
    itemTitle: {
      draft: "Rascunho: {{label}}",
      newPatient: "Novo paciente",
      note: "Anotação: {{label}}, {{date}}",
      patientEdit: "Cadastro do paciente",
      pdf: "PDF: {{label}}",
      planUntick: "Desfazer: {{label}}, {{date}}",
      unfinishedNote: "Anotação não concluída: {{label}}, {{date}}",
      values: "Medidas, {{date}}",
    },
    move: {
      confirm: "Mover",
      confirmTitle: "Mover para {{name}}?",
      done: "Movido para {{name}}",
      samePatient: "Escolha outro paciente.",
      title: "Mover para outro paciente",
      writtenFor: "Este item foi escrito para {{name}}.",
    },
    notices: {
      dismiss: "Entendi",
      draftCopied:
        "Este rascunho foi alterado em outro aparelho. Sua versão foi mantida como cópia.",
      draftMoved: "Este rascunho agora está no cadastro de {{name}}",
      emptyValue: "em branco",
    },
    patientDetail: {
      allergies: "Alergias",
      birthDate: "Data de nascimento",
      email: "E-mail",
      guardianName: "Responsável",
      name: "Nome",
      notes: "Observações",
      phone: "Telefone",
      sex: "Sexo",
      socialName: "Nome social",
      taxId: "CPF",
    },
    rejection: {
      duplicate_tax_id: "Outro paciente já tem este CPF.",
      invalid: "Há um valor inválido. Tente de novo para ver qual.",
      limit_reached: "A conta atingiu um de seus limites. Tente de novo para ver qual.",
      not_found: "O paciente ou o documento não foi encontrado.",
      other: "O servidor recusou esta alteração. Tente de novo para ver o motivo.",
      patient_archived: "Este paciente está arquivado. Restaure o cadastro primeiro.",
      patient_deceased: "Há um óbito registrado, e isto não pode ser salvo.",
      possible_duplicate: "Já existe um paciente com este nome e esta data de nascimento.",
      too_large: "O conteúdo é grande demais para ser enviado.",
    },
    reminder: {
      changeCount_one: "{{count}} alteração neste celular",
      changeCount_other: "{{count}} alterações neste celular",
      needsAttention: "Falha ao sincronizar",
      unfinished: "Itens não concluídos",
    },
    unreadable: {
      alertTitle: "Não é possível abrir este item",
      title: "Item ilegível",
      withText: "Ele fica neste celular até ser descartado. Este é o texto que ele contém.",
      withoutText:
        "Pode estar danificado ou ter vindo da cópia de segurança de outro celular. Ele fica aqui até ser descartado.",
    },
    visit: {
      fileCount_one: "{{count}} arquivo",
      fileCount_other: "{{count}} arquivos",
      noDate: "sem data",
    },
    waitingWork: {
      emptyMessage: "Rascunhos, pacientes e anotações salvos sem conexão aguardam aqui.",
      emptyTitle: "Tudo sincronizado",
      subtitle: "O que está só neste celular",
      title: "A sincronizar",
    },
  },
});
