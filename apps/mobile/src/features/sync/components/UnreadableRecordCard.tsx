import type { ReactElement } from "react";
import { AlertCard } from "../../../components/feedback/AlertCard";
import { Card } from "../../../components/primitives/Card";
import { useAppDispatch } from "../../../store/hooks";
import { removeUnreadableRecord } from "../../../store/outboxSlice";
import type { StoredRecord } from "../../../store/persistence/accountPersistence";
import { recoverText } from "../recoverText";
import { CopyTextButton } from "./CopyTextButton";
import { DiscardButton } from "./DiscardButton";
import { ItemText } from "./UnsyncedText";

type Props = { record: StoredRecord };

export function UnreadableRecordCard({ record }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const text = recoverText(record.value);
  return (
    <Card
      role="article"
      title="Unreadable item"
      action={
        <DiscardButton
          warning="It will be removed from this phone for good."
          onDiscard={() => dispatch(removeUnreadableRecord(record.name))}
        />
      }
    >
      <AlertCard
        tone="danger"
        title="This work cannot be opened"
        message={
          text
            ? "It stays on this phone until you discard it. This is the text that it holds."
            : "It may be damaged, or restored from another phone's backup. It stays here until you discard it."
        }
      />
      {text ? (
        <>
          <ItemText text={text} />
          <CopyTextButton text={text} />
        </>
      ) : null}
    </Card>
  );
}
