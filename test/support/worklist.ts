import type { Page } from "@rubrica/clinical/common";
import type { WorklistCounts, WorklistItem, WorklistName } from "@rubrica/clinical/worklist";
import { expect } from "vitest";
import type { ApiClient } from "./apiClient";

/** Every row of the list, read in pages of two. Fails unless `GET /worklist` counts as many, up to any `maxCount`. */
export async function listWorklistRows<Name extends WorklistName>(
  account: ApiClient,
  name: Name,
): Promise<WorklistItem<Name>[]> {
  const rows: WorklistItem<Name>[] = [];
  let query: string | null = "";
  while (query !== null) {
    const page: Page<WorklistItem<Name>> = await account.get(`/worklist/${name}?limit=2${query}`);
    rows.push(...page.items);
    query = page.nextCursor && `&cursor=${page.nextCursor}`;
  }
  expect((await account.get<WorklistCounts>("/worklist"))[name]).toBe(rows.length);
  const limitedCounts = await account.get<WorklistCounts>("/worklist?maxCount=2");
  expect(limitedCounts[name]).toBe(Math.min(rows.length, 2));
  return rows;
}

export async function listWorklistIds(account: ApiClient, name: WorklistName): Promise<string[]> {
  return (await listWorklistRows(account, name)).map(({ id }) => id);
}
