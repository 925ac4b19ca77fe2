import type { DocumentListItem } from "@rubrica/clinical/documents";
import { useTranslation } from "react-i18next";
import { useLanguage } from "../../../i18n/language";
import { useProfessional } from "../../../store/hooks";
import { formatTimestamp } from "../../../utils/zonedTime";

type GetCopyLabel = (draft: Pick<DocumentListItem, "conflictCopyAt">) => string | undefined;

/** "Copy from 9 Jan 2027, 10:32" for the version of a draft that was kept after a conflict. */
export function useConflictCopyLabel(): GetCopyLabel {
  const { t } = useTranslation("documents");
  const language = useLanguage();
  const { utcOffsetMinutes } = useProfessional();
  return ({ conflictCopyAt }) =>
    conflictCopyAt &&
    t("row.conflictCopy", { time: formatTimestamp(conflictCopyAt, utcOffsetMinutes, language) });
}
