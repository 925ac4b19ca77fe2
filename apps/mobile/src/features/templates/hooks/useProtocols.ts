import type { Protocol } from "@rubrica/clinical/protocols";
import { useAllPages, type ListQuery } from "../../../api/useAllPages";
import { useListProtocolsInfiniteQuery } from "../protocolsApi";

export function useProtocols(): { protocols: Protocol[]; query: ListQuery<Protocol> } {
  const query = useListProtocolsInfiniteQuery();
  return { protocols: useAllPages(query).items, query };
}
