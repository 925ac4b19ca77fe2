import type { Language } from "@rubrica/clinical/common";
import type { DocumentHistoryEntry, ExcerptPart, HistoryEntry } from "@rubrica/clinical/history";
import type { ReactNode } from "react";
import type { AppDispatch } from "../../store/createStore";
import type { MainNavigation } from "../../types/navigation";
import { AttachmentThumbnail } from "../attachments/components/AttachmentThumbnail";
import { cacheValuesEntry } from "../measurements/api";
import { buildValuesExcerpt } from "../measurements/buildValuesExcerpt";
import { cacheNote } from "./api";

type OpeningContext = { patientId: string; navigation: MainNavigation; dispatch: AppDispatch };

type EntryView<Entry> = {
  /** Opens the entry's screen. Without it, the row shows the entry's whole text. */
  open?(entry: Entry, context: OpeningContext): void;
  /** Replaces the plain excerpt of the entry's summary, and shows whole. */
  buildSummary?(entry: Entry, language: Language, searchText?: string): ExcerptPart[];
  /** Drawn at the end of the row, inside its touch target. Rows are recycled. */
  Trailing?(props: { patientId: string; entry: Entry }): ReactNode;
};

const DOCUMENT_VIEW: EntryView<DocumentHistoryEntry> = {
  open({ id, status }, { navigation }) {
    if (status === "draft") navigation.navigate("DocumentWizard", { draftId: id });
    else navigation.navigate("DocumentDetail", { documentId: id });
  },
};

const ENTRY_VIEWS: { [Type in HistoryEntry["type"]]?: EntryView<HistoryEntry & { type: Type }> } = {
  prescription: DOCUMENT_VIEW,
  exam: DOCUMENT_VIEW,
  certificate: DOCUMENT_VIEW,
  other: DOCUMENT_VIEW,
  attachment: {
    open: (entry, { patientId, navigation }) =>
      navigation.navigate("AttachmentViewer", { patientId, entry }),
    Trailing: AttachmentThumbnail,
  },
  condition: {
    open: (_entry, { patientId, navigation }) => navigation.navigate("Conditions", { patientId }),
  },
  measurement: {
    open(entry, { patientId, navigation, dispatch }) {
      dispatch(cacheValuesEntry(patientId, entry));
      navigation.navigate("ValuesDetail", { patientId, entryId: entry.id });
    },
    buildSummary: buildValuesExcerpt,
  },
  note: {
    open(note, { patientId, navigation, dispatch }) {
      dispatch(cacheNote(patientId, note));
      navigation.navigate("NoteDetail", { patientId, noteId: note.id });
    },
  },
  reply: {
    open: ({ id }, { navigation }) => navigation.navigate("ReplyDetail", { replyId: id }),
  },
  plan: {
    open: ({ firstPlanId }, { patientId, navigation }) =>
      navigation.navigate("TreatmentPlan", { patientId, firstPlanId }),
  },
};

export function getEntryView({ type }: HistoryEntry): EntryView<HistoryEntry> {
  return ENTRY_VIEWS[type] ?? {};
}
