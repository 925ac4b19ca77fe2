import { shallowEqual } from "react-redux";
import { useAppSelector } from "../../../store/hooks";

/** Drafts discarded on this phone that a cached list may still hold. */
export function useDiscardedDraftIds(): string[] {
  return useAppSelector(
    (state) =>
      Object.values(state.outbox.entries)
        .filter((entry) => entry.kind === "draft" && entry.isDiscarded)
        .map((entry) => entry.id),
    shallowEqual,
  );
}
