import { defineTranslations } from "../../i18n/defineTranslations";

export const patientMergeTranslations = defineTranslations({
  en: {
    choose: {
      emptyMessage: "Try part of the name or the tax ID, and look among the archived too.",
      emptyTitle: "No other record found",
      likely: "Possible duplicates",
      others: "Other patients",
      prompt: "Choose the other record",
      search: "Search for the other record",
    },
    compare: {
      added: "Added {{date}}",
      allergies: "Allergies (always combined)",
      allergyFlag: "Check {{name}}",
      archived: "Archived",
      deathDate: "Date of death",
      documentCount_one: "{{count}} document",
      documentCount_other: "{{count}} documents",
      entryCount_one: "{{count}} entry",
      entryCount_other: "{{count}} entries",
      keptRecord: "Record to keep",
      pendingCount_one: "{{count}} change is only on this phone",
      pendingCount_other: "{{count}} changes are only on this phone",
      pendingMessage: "Such changes are not shown here. They will go to the kept record.",
      refused: "These records cannot be merged",
      staleMessage: "Nothing was merged. Check the comparison again.",
      staleTitle: "One of the records has changed",
      subject: "the records",
      subtitle: "Choose what to keep",
    },
    earlier: {
      title: "Merged into this record",
      undoLatest: "Undo the latest merge",
    },
    effects: {
      deceased: "The date of death stays, so the record is archived and no messages are sent.",
      history:
        "Both histories become one. Signed documents and their codes do not change. You can undo this under Merge records.",
      links: "Links sent to {{contacts}} will stop working.",
      medicines: "In the kept record's medicine list",
      private: "Private in one record, so private in both: {{names}}.",
      title: "After the merge",
    },
    followed: "This record was merged into that of {{name}}",
    identityConflict: {
      birthDate: "The birth dates differ.",
      taxId: "The tax IDs differ.",
    },
    identitySheet: {
      confirm: "Same person",
      warning: "Merging two people mixes their allergies, medicines and documents.",
    },
    later: {
      followsDuplicate: "Goes with the duplicate",
      hint: "Unless marked, these stay in the kept record. Check that each is about that person.",
      none: "Nothing was added.",
      title: "Added since the merge",
      unlistedCount_one: "{{count}} earlier entry is on the timeline.",
      unlistedCount_other: "{{count}} earlier entries are on the timeline.",
    },
    merged: "Records merged",
    offline: {
      message: "Merging records, or undoing a merge, compares their latest versions.",
      title: "Connect to continue",
    },
    side: {
      duplicate: "Duplicate",
      kept: "Kept record",
    },
    title: "Merge records",
    undo: {
      done: "The records are separate again",
      editedFields: "Edited since the merge, and left as edited: {{labels}}.",
      lasting:
        "Links that the merge ended stay ended, and conditions that it made private stay private.",
      records: "The records afterwards",
      refused: "This merge cannot be undone",
      title: "Undo merge",
    },
    undoMedicines: {
      duplicate: "Medicines of the duplicate",
      kept: "Medicines of the kept record",
    },
  },
  "pt-BR": {
    choose: {
      emptyMessage: "Tente parte do nome ou o CPF, e procure também nos arquivados.",
      emptyTitle: "Nenhum outro cadastro encontrado",
      likely: "Possíveis duplicados",
      others: "Outros pacientes",
      prompt: "Escolha o outro cadastro",
      search: "Buscar o outro cadastro",
    },
    compare: {
      added: "Criado em {{date}}",
      allergies: "Alergias (sempre somadas)",
      allergyFlag: "Confira: {{name}}",
      archived: "Arquivado",
      deathDate: "Data do óbito",
      documentCount_one: "{{count}} documento",
      documentCount_other: "{{count}} documentos",
      entryCount_one: "{{count}} registro",
      entryCount_other: "{{count}} registros",
      keptRecord: "Cadastro a manter",
      pendingCount_one: "{{count}} alteração está só neste celular",
      pendingCount_other: "{{count}} alterações estão só neste celular",
      pendingMessage: "Essas alterações não aparecem aqui. Elas irão para o cadastro mantido.",
      refused: "Estes cadastros não podem ser unificados",
      staleMessage: "Nada foi unificado. Confira a comparação de novo.",
      staleTitle: "Um dos cadastros mudou",
      subject: "os cadastros",
      subtitle: "Escolha o que manter",
    },
    earlier: {
      title: "Unificados neste cadastro",
      undoLatest: "Desfazer a mais recente",
    },
    effects: {
      deceased:
        "A data do óbito é mantida: o cadastro fica arquivado e nenhuma mensagem é enviada.",
      history:
        "Os dois históricos viram um só. Os documentos assinados e seus códigos não mudam. É possível desfazer em Unificar cadastros.",
      links: "Os links enviados para {{contacts}} deixarão de funcionar.",
      medicines: "Nos medicamentos do cadastro mantido",
      private: "O sigilo de um cadastro passa a valer para os dois: {{names}}.",
      title: "Após a unificação",
    },
    followed: "Este cadastro foi unificado com o de {{name}}",
    identityConflict: {
      birthDate: "As datas de nascimento são diferentes.",
      taxId: "Os CPFs são diferentes.",
    },
    identitySheet: {
      confirm: "É a mesma",
      warning: "Unificar duas pessoas mistura suas alergias, medicamentos e documentos.",
    },
    later: {
      followsDuplicate: "Vai com o duplicado",
      hint: "Salvo indicação, ficam no cadastro mantido. Confira se cada registro é dessa pessoa.",
      none: "Nada foi registrado.",
      title: "Registros após a unificação",
      unlistedCount_one: "Mais {{count}} registro está no histórico.",
      unlistedCount_other: "Mais {{count}} registros estão no histórico.",
    },
    merged: "Cadastros unificados",
    offline: {
      message:
        "Para unificar cadastros, ou desfazer a unificação, é preciso ter as versões mais recentes.",
      title: "Conecte-se para continuar",
    },
    side: {
      duplicate: "Duplicado",
      kept: "Cadastro mantido",
    },
    title: "Unificar cadastros",
    undo: {
      done: "Os cadastros estão separados de novo",
      editedFields: "O que foi editado após a unificação fica como está: {{labels}}.",
      lasting:
        "Os links que a unificação encerrou não voltam, e as condições que ela tornou sigilosas continuam assim.",
      records: "Como ficam os cadastros",
      refused: "Esta unificação não pode ser desfeita",
      title: "Desfazer unificação",
    },
    undoMedicines: {
      duplicate: "Medicamentos do duplicado",
      kept: "Medicamentos do cadastro mantido",
    },
  },
});
