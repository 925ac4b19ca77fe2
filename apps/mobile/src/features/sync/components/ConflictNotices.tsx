import { joinParts } from "@rubrica/clinical/common";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/buttons/Button";
import { AlertCard } from "../../../components/feedback/AlertCard";
import { useLanguage } from "../../../i18n/language";
import { useAppDispatch } from "../../../store/hooks";
import { useUnsyncedItems } from "../../../store/outboxHooks";
import { removeItem } from "../../../store/outboxSlice";
import { describeNotice } from "../kinds/conflictNotice";

/** Without `patientId`, the notices of every patient show, each with the patient's name. */
type Props = { patientId?: string };

export function ConflictNotices({ patientId }: Props): ReactElement[] {
  const { t } = useTranslation("sync");
  const language = useLanguage();
  const dispatch = useAppDispatch();
  return useUnsyncedItems("conflictNotice")
    .filter(({ content }) => !patientId || content.patientId === patientId)
    .map(({ id, content }) => {
      const { title, text } = describeNotice(content, language);
      return (
        <AlertCard
          key={id}
          tone="warning"
          title={title}
          message={joinParts([!patientId && content.patientName, text], "\n")}
        >
          <Button
            compact
            variant="outlined"
            label={t("notices.dismiss")}
            onPress={() => dispatch(removeItem(id))}
          />
        </AlertCard>
      );
    });
}
