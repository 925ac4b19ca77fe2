import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { shallowEqual } from "react-redux";
import { useAppSelector } from "../../../store/hooks";
import { getItemAnswersId, selectUnfinishedNotes } from "../unfinishedNote";
import { UnfinishedItemRow } from "./UnfinishedItemRow";

type Props = { patientId: string };

/** A row for the patient's unfinished visit, and one for each unfinished answer. */
export function UnfinishedNoteRow({ patientId }: Props): ReactElement[] {
  const { t } = useTranslation(["history", "answers"]);
  const items = useAppSelector((state) => selectUnfinishedNotes(state, patientId), shallowEqual);
  return items.map((item) => (
    <UnfinishedItemRow
      key={item.id}
      item={item}
      title={getItemAnswersId(item) ? t("answers:card.unfinished") : t("note.unfinished")}
    />
  ));
}
