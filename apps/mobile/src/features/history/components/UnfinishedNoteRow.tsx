import type { ReactElement } from "react";
import { useAppSelector } from "../../../store/hooks";
import { selectUnfinishedNote } from "../unfinishedNote";
import { UnfinishedEntryRow } from "./UnfinishedEntryRow";

type Props = { patientId: string };

export function UnfinishedNoteRow({ patientId }: Props): ReactElement | null {
  const entry = useAppSelector((state) => selectUnfinishedNote(state, patientId));
  return entry ? <UnfinishedEntryRow entry={entry} title="Unfinished note" /> : null;
}
