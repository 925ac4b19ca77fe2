import type { ReactElement } from "react";
import { useAppSelector } from "../../../store/hooks";
import { selectUnfinishedNote } from "../unfinishedNote";
import { UnfinishedItemRow } from "./UnfinishedItemRow";

type Props = { patientId: string };

export function UnfinishedNoteRow({ patientId }: Props): ReactElement | null {
  const item = useAppSelector((state) => selectUnfinishedNote(state, patientId));
  return item ? <UnfinishedItemRow item={item} title="Unfinished note" /> : null;
}
