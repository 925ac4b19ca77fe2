import type { CalendarDate, Language, Page, PageQuery } from "@rubrica/clinical/common";
import type { Issuer } from "@rubrica/clinical/printouts";
import type { ServerContext } from "../../context";
import type { Tenant } from "../../db/tenantScope";
import type { ExportSession } from "../exportQueue";

const PAGE_SIZE = 100;

/** What every part of one archive is written from. Its tenants have `language` too. */
export type ArchiveSession = ExportSession & {
  context: ServerContext;
  /** Its `documentLanguage` is `language`. */
  issuer: Issuer;
  language: Language;
  today: CalendarDate;
  /** In the professional's time zone. */
  now: Date;
};

/** Each page has its own short transaction, so a slow download holds no connection. */
export async function* generatePages<Item>(
  session: ExportSession,
  loadPage: (tenant: Tenant, query: PageQuery) => Promise<Page<Item>>,
): AsyncGenerator<Item[]> {
  let cursor: string | undefined;
  do {
    const query = { cursor, limit: PAGE_SIZE };
    const page = await session.runAsTenant((tenant) => loadPage(tenant, query));
    yield page.items;
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
}

/** One JSON array, with an item on each line. */
export async function* generateJsonArray(pages: AsyncIterable<unknown[]>): AsyncGenerator<string> {
  let separator = "";
  yield "[";
  for await (const items of pages) {
    for (const item of items) {
      yield `${separator}\n${JSON.stringify(item)}`;
      separator = ",";
    }
  }
  yield "\n]\n";
}
