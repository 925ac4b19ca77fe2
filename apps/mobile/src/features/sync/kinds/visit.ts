import { formatShortDate, joinParts } from "@rubrica/clinical/common";
import { NOTE_CATEGORY_LABELS, visitInputSchema } from "@rubrica/clinical/history";
import { formatTypedValues } from "@rubrica/clinical/measurements";
import { randomUUID } from "expo-crypto";
import { getFixedT } from "i18next";
import type { z } from "zod";
import type { OutboxItem } from "../../../store/outboxItems";
import type { MainNavigation } from "../../../types/navigation";
import { patientReferenceSchema, type OutboxKindDefinition } from "./kindDefinition";

const contentSchema = patientReferenceSchema.extend({ visit: visitInputSchema });

declare module "../../../store/outboxItems" {
  interface OutboxContents {
    visit: z.output<typeof contentSchema>;
  }
}

export function openVisitEditor(
  { id, content: { patientId } }: OutboxItem<"visit" | "note">,
  answersId: string | undefined,
  navigation: MainNavigation,
): void {
  const params = { patientId, unsyncedNoteId: id };
  if (answersId) navigation.navigate("RecordAnswer", { ...params, documentId: answersId });
  else navigation.navigate("NoteForm", params);
}

/** The visit or answer form as it is typed. It stays held: its form saves each part as a record. */
export const visitKind: OutboxKindDefinition<"visit"> = {
  contentSchema,

  describeItem({ content }, language) {
    const t = getFixedT(language, "sync");
    const { category, date, text, values, condition, files } = content.visit;
    const fileCount = files.length > 0 && t("visit.fileCount", { count: files.length });
    return {
      title: t("itemTitle.unfinishedNote", {
        label: NOTE_CATEGORY_LABELS[category][language],
        date: date ? formatShortDate(date, language) : t("visit.noDate"),
      }),
      text: joinParts(
        [
          text,
          formatTypedValues(values, language),
          joinParts([condition.name, condition.icdCode, condition.since]),
          joinParts([fileCount, ...files.map(({ title }) => title)]),
        ],
        "\n",
      ),
    };
  },

  // An interrupted save may have stored a part under its id, for the first patient.
  getMoveChanges: ({ visit }) => ({
    visit: {
      ...visit,
      answersId: undefined,
      noteId: randomUUID(),
      valuesId: randomUUID(),
      conditionId: randomUUID(),
      files: visit.files.map((file) => ({ ...file, id: randomUUID() })),
    },
  }),

  openEditor: (item, navigation) => openVisitEditor(item, item.content.visit.answersId, navigation),
};
