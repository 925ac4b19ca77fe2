import type { ReactElement } from "react";
import { IconButton } from "./IconButton";
import { RemoveButton, type RemovalQuestion } from "./RemoveButton";
import { Row } from "./Row";

type Props<Item> = {
  items: Item[];
  index: number;
  /** Completes "Move … up" and "Remove …". */
  itemName: string;
  removalQuestion?: RemovalQuestion;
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
      <RemoveButton
        itemName={itemName}
        question={removalQuestion}
        onRemove={() => onChange(items.filter((_item, itemIndex) => itemIndex !== index))}
      />
    </Row>
  );
}
