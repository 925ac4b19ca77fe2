import { useState, type ReactElement } from "react";
import { ConfirmSheet } from "./ConfirmSheet";
import { IconButton } from "./IconButton";
import { Row } from "./Row";

type Props<Item> = {
  items: Item[];
  index: number;
  /** Completes "Move … up" and "Remove …". */
  itemName: string;
  /** Asked before removal. Omit it for an item that holds nothing typed. */
  removalQuestion?: { title: string; message: string };
  onChange: (items: Item[]) => void;
};

/** Reorders or removes one item of an edited list. */
export function ItemControls<Item>({
  items,
  index,
  itemName,
  removalQuestion,
  onChange,
}: Props<Item>): ReactElement {
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);

  function removeItem(): void {
    setIsConfirmingRemoval(false);
    onChange(items.filter((_item, itemIndex) => itemIndex !== index));
  }

  function moveItem(targetIndex: number): void {
    const reordered = [...items];
    reordered.splice(targetIndex, 0, ...reordered.splice(index, 1));
    onChange(reordered);
  }

  return (
    <Row wrap>
      {items.length > 1 && (
        <>
          <IconButton
            icon="arrow-up"
            tone="neutral"
            label={`Move ${itemName} up`}
            disabled={index === 0}
            onPress={() => moveItem(index - 1)}
          />
          <IconButton
            icon="arrow-down"
            tone="neutral"
            label={`Move ${itemName} down`}
            disabled={index === items.length - 1}
            onPress={() => moveItem(index + 1)}
          />
        </>
      )}
      <IconButton
        icon="trash-outline"
        tone="danger"
        label={`Remove ${itemName}`}
        onPress={removalQuestion ? () => setIsConfirmingRemoval(true) : removeItem}
      />
      {isConfirmingRemoval && removalQuestion && (
        <ConfirmSheet
          {...removalQuestion}
          isDestructive
          confirmLabel="Remove"
          cancelLabel="Keep"
          onConfirm={removeItem}
          onClose={() => setIsConfirmingRemoval(false)}
        />
      )}
    </Row>
  );
}
