import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { createContext, use, useState, type ReactElement, type Ref } from "react";

const VisibleRowIdsContext = createContext<string[]>([]);

type Props<Item> = FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> };

/** A FlashList. Scrolling renders only the components that call `useIsRowVisible` again. */
export function VisibilityTrackingList<Item extends { id: string }>(
  props: Props<Item>,
): ReactElement {
  // FlashList reports a change of indices, but not other data at the same indices.
  const [visibleIndices, setVisibleIndices] = useState<number[]>([]);
  return (
    <VisibleRowIdsContext value={visibleIndices.flatMap((index) => props.data?.[index]?.id ?? [])}>
      <FlashList
        {...props}
        onViewableItemsChanged={({ viewableItems }) =>
          setVisibleIndices(viewableItems.flatMap(({ index }) => index ?? []))
        }
      />
    </VisibleRowIdsContext>
  );
}

/** True once the row `id` has been in the viewport for 250 ms, FlashList's default. */
export function useIsRowVisible(id: string): boolean {
  return use(VisibleRowIdsContext).includes(id);
}
