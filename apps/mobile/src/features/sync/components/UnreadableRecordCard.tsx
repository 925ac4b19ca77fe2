import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AlertCard } from "../../../components/feedback/AlertCard";
import { Card } from "../../../components/primitives/Card";
import { useAppDispatch } from "../../../store/hooks";
import { removeUnreadableRecord } from "../../../store/outboxSlice";
import type { StoredRecord } from "../../../store/persistence/accountPersistence";
import { recoverText } from "../recoverText";
import { CopyTextButton } from "./CopyTextButton";
import { DiscardButton } from "./DiscardButton";
import { UnsyncedText } from "./UnsyncedText";

type Props = { record: StoredRecord };

export function UnreadableRecordCard({ record }: Props): ReactElement {
  const { t } = useTranslation("sync");
  const dispatch = useAppDispatch();
  const text = recoverText(record.value);
  return (
    <Card
      role="article"
      title={t("unreadable.title")}
      action={
        <DiscardButton
          warning={t("discardSheet.unreadableWarning")}
          onDiscard={() => dispatch(removeUnreadableRecord(record.name))}
        />
      }
    >
      <AlertCard
        tone="danger"
        title={t("unreadable.alertTitle")}
        message={text ? t("unreadable.withText") : t("unreadable.withoutText")}
      />
      {text ? (
        <>
          <UnsyncedText text={text} />
          <CopyTextButton text={text} />
        </>
      ) : null}
    </Card>
  );
}
