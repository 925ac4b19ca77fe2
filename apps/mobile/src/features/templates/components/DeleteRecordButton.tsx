import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { isNotFoundError } from "../../../api/errors";
import { IconButton } from "../../../components/buttons/IconButton";
import { ConfirmSheet } from "../../../components/sheets/ConfirmSheet";
import type { RecordType } from "../hooks/useRecordSave";

export type RecordDeletion = {
  /** Says what else the deletion affects. */
  message: string;
  sendRequest: () => Promise<{ error?: unknown }>;
};

type Props = RecordDeletion & { recordType: RecordType; onDeleted: () => void };

export function DeleteRecordButton({
  recordType,
  message,
  sendRequest,
  onDeleted,
}: Props): ReactElement {
  const { t } = useTranslation(["templates", "common"]);
  const [confirmation, setConfirmation] = useState<{ isLoading?: boolean; error?: unknown } | null>(
    null,
  );

  async function deleteRecord(): Promise<void> {
    setConfirmation({ isLoading: true });
    const { error } = await sendRequest();
    // A 404 means that an earlier attempt or another device has deleted the record.
    const isDeleted = !error || isNotFoundError(error);
    setConfirmation(isDeleted ? null : { error });
    if (isDeleted) onDeleted();
  }

  return (
    <>
      <IconButton
        icon="trash-outline"
        tone="danger"
        label={t(`${recordType}.delete`)}
        onPress={() => setConfirmation({})}
      />
      {confirmation && (
        <ConfirmSheet
          {...confirmation}
          isDestructive
          title={t(`${recordType}.deleteQuestion`)}
          message={message}
          confirmLabel={t("common:actions.delete")}
          cancelLabel={t("deletion.keep")}
          onConfirm={deleteRecord}
          onClose={() => setConfirmation(null)}
        />
      )}
    </>
  );
}
