import type { Protocol } from "@rubrica/clinical/protocols";
import { useAllPages, type ListQuery } from "../../templates/hooks/useAllPages";
import { useListProtocolsInfiniteQuery } from "../api";

export function useProtocols(): { protocols: Protocol[]; query: ListQuery<Protocol> } {
  const query = useListProtocolsInfiniteQuery();
  return { protocols: useAllPages(query).items, query };
}
