import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useStableCallback } from "../../utils/useStableCallback";
import { useStableValue } from "../../utils/useStableValue";
import { IconButton } from "../buttons/IconButton";
import { Row } from "../primitives/Row";
import { RemoveButton, type RemovalQuestion } from "./RemoveButton";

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
  const { t } = useTranslation();
  const question = useStableValue(removalQuestion);
  const moveItem = useStableCallback((targetIndex: number) => {
    const reordered = [...items];
    reordered.splice(targetIndex, 0, ...reordered.splice(index, 1));
    onChange(reordered);
  });
  const removeItem = useStableCallback(() =>
    onChange(items.filter((_item, itemIndex) => itemIndex !== index)),
  );

  return (
    <Row wrap>
      {items.length > 1 && (
        <>
          <IconButton
            icon="arrow-up"
            tone="neutral"
            label={t("itemControls.moveUp", { itemName })}
            disabled={index === 0}
            onPress={() => moveItem(index - 1)}
          />
          <IconButton
            icon="arrow-down"
            tone="neutral"
            label={t("itemControls.moveDown", { itemName })}
            disabled={index === items.length - 1}
            onPress={() => moveItem(index + 1)}
          />
        </>
      )}
      <RemoveButton itemName={itemName} question={question} onRemove={removeItem} />
    </Row>
  );
}
