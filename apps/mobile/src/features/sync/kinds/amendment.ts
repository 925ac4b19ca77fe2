import { amendNoteSchema } from "@rubrica/clinical/history";
import { getFixedT } from "i18next";
import { z } from "zod";
import { patientReferenceSchema, type OutboxKindDefinition } from "./kindDefinition";

const contentSchema = patientReferenceSchema.extend({
  noteId: z.uuid(),
  amendment: amendNoteSchema.extend({ text: z.string() }),
});

declare module "../../../store/outboxItems" {
  interface OutboxContents {
    amendment: z.output<typeof contentSchema>;
  }
}

/** A note's addendum or error reason as it is typed. It stays held: its form saves it. */
export const amendmentKind: OutboxKindDefinition<"amendment"> = {
  contentSchema,

  describeItem({ content: { amendment } }, language) {
    const t = getFixedT(language, "sync");
    return { title: t(`amendmentTitle.${amendment.kind}`), text: amendment.text };
  },

  openEditor: ({ content: { patientId, noteId, amendment } }, navigation) =>
    navigation.navigate("NoteAmendment", { patientId, noteId, kind: amendment.kind }),
};
