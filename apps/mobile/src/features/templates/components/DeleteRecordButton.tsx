import { useState, type ReactElement } from "react";
import { isNotFoundError } from "../../../api/errors";
import { IconButton } from "../../../components/buttons/IconButton";
import { ConfirmSheet } from "../../../components/sheets/ConfirmSheet";

export type RecordDeletion = {
  /** Says what else the deletion affects. */
  message: string;
  sendRequest: () => Promise<{ error?: unknown }>;
};

type Props = RecordDeletion & { recordName: string; onDeleted: () => void };

export function DeleteRecordButton({
  recordName,
  message,
  sendRequest,
  onDeleted,
}: Props): ReactElement {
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
        label={`Delete ${recordName}`}
        onPress={() => setConfirmation({})}
      />
      {confirmation && (
        <ConfirmSheet
          {...confirmation}
          isDestructive
          title={`Delete this ${recordName}?`}
          message={message}
          confirmLabel="Delete"
          cancelLabel="Keep it"
          onConfirm={deleteRecord}
          onClose={() => setConfirmation(null)}
        />
      )}
    </>
  );
}
