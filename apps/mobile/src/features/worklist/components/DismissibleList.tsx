import type { WorklistName } from "@rubrica/clinical/worklist";
import { useState, type ComponentType, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { getErrorMessage } from "../../../api/errors";
import { showToast } from "../../../components/feedback/Toast";
import { PagedList } from "../../../components/lists/PagedList";
import type { Worklist } from "../hooks/useWorklist";
import { insertDismissedItems, type Dismissal } from "../localChanges";
import { EmptyWorklistCard } from "./EmptyWorklistCard";
import type { RowDismissal } from "./RowActions";

export type RowProps<Item> = { item: Item; dismissal: RowDismissal };

type Props<Item> = {
  name: WorklistName;
  list: Worklist<Item>;
  Row: ComponentType<RowProps<Item>>;
  saveDismissal: (item: Item, isDismissed: boolean) => Promise<{ error?: unknown }>;
};

/** A dismissed row stays, with Undo, until the screen closes. No other row moves under the finger. */
export function DismissibleList<Item extends { id: string }>({
  name,
  list,
  Row,
  saveDismissal,
}: Props<Item>): ReactElement {
  const { t } = useTranslation("worklist");
  const [dismissals, setDismissals] = useState<Dismissal<Item>[]>([]);
  const [pendingIds, setPendingIds] = useState<string[]>([]);

  function isDismissed(id: string): boolean {
    return dismissals.some(({ item }) => item.id === id);
  }

  async function toggleDismissal(item: Item, index: number): Promise<void> {
    const wasDismissed = isDismissed(item.id);
    setPendingIds((ids) => [...ids, item.id]);
    const { error } = await saveDismissal(item, !wasDismissed);
    // A restored row would be missing until the server lists it again.
    if (!error && wasDismissed) await list.query.refetch();
    setPendingIds((ids) => ids.filter((id) => id !== item.id));
    if (error) return showToast(getErrorMessage(error), "error");
    setDismissals((current) => {
      const others = current.filter((dismissal) => dismissal.item.id !== item.id);
      return wasDismissed ? others : [...others, { item, index }];
    });
  }

  return (
    <PagedList
      query={list.query}
      subject={t(`${name}.subject`)}
      data={insertDismissedItems(list.items, dismissals)}
      renderItem={({ item, index }) => (
        <Row
          // A recycled row would keep another item's pending action.
          key={item.id}
          item={item}
          dismissal={{
            isDismissed: isDismissed(item.id),
            isPending: pendingIds.includes(item.id),
            toggleDismissal: () => void toggleDismissal(item, index),
          }}
        />
      )}
      emptyState={<EmptyWorklistCard name={name} />}
    />
  );
}
