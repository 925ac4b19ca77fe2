import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAppSelector } from "../../../store/hooks";
import { selectUnfinishedNote } from "../unfinishedNote";
import { UnfinishedItemRow } from "./UnfinishedItemRow";

type Props = { patientId: string };

export function UnfinishedNoteRow({ patientId }: Props): ReactElement | null {
  const { t } = useTranslation("history");
  const item = useAppSelector((state) => selectUnfinishedNote(state, patientId));
  return item ? <UnfinishedItemRow item={item} title={t("note.unfinished")} /> : null;
}
