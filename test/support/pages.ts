import type { Page } from "@rubrica/clinical/common";
import type { ApiClient } from "./apiClient";

/** Follows `nextCursor` to the last page. `url` must already have a query string. */
export async function listAllItems<Item>(client: ApiClient, url: string): Promise<Item[]> {
  let page = await client.get<Page<Item>>(url);
  const items = [...page.items];
  while (page.nextCursor) {
    page = await client.get<Page<Item>>(`${url}&cursor=${page.nextCursor}`);
    items.push(...page.items);
  }
  return items;
}
