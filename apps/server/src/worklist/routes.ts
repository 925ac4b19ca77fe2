import {
  createPageSchema,
  idParamsSchema,
  pageQuerySchema,
  type Page,
  type PageQuery,
} from "@rubrica/clinical/common";
import {
  dismissibleWorklistNameSchema,
  WORKLIST_ITEM_SCHEMAS,
  worklistCountsSchema,
  worklistNameSchema,
  type DismissibleWorklistName,
  type WorklistItem,
  type WorklistName,
} from "@rubrica/clinical/worklist";
import { z } from "zod";
import type { Routes } from "../context";
import type { Tenant } from "../db/tenantScope";
import { countWorklistRows } from "./counts";
import { listAwaitedRequests, listDrafts, listNewReplies } from "./documentLists";
import {
  dismissFailedDelivery,
  listFailedDeliveries,
  restoreFailedDelivery,
} from "./failedDeliveries";
import { dismissRenewals, listDueRenewals, restoreRenewals } from "./renewals";

type ListDefinition<Name extends WorklistName> = {
  summary: string;
  listRows(tenant: Tenant, page: PageQuery): Promise<Page<WorklistItem<Name>>>;
};

const LISTS: { [Name in WorklistName]: ListDefinition<Name> } = {
  drafts: { summary: "List unsigned drafts, newest first", listRows: listDrafts },
  failedDeliveries: {
    summary: "List the documents whose send failed or is locked, newest first",
    listRows: listFailedDeliveries,
  },
  replies: { summary: "List new replies, newest first", listRows: listNewReplies },
  awaiting: {
    summary: "List the requests that await an answer, oldest first",
    listRows: listAwaitedRequests,
  },
  renewals: {
    summary: "List the patients with a renewal that is due, earliest first",
    listRows: listDueRenewals,
  },
};

type RowAction = (tenant: Tenant, rowId: string) => Promise<void>;

const ROW_ACTIONS: Record<DismissibleWorklistName, Record<"dismiss" | "restore", RowAction>> = {
  failedDeliveries: { dismiss: dismissFailedDelivery, restore: restoreFailedDelivery },
  renewals: { dismiss: dismissRenewals, restore: restoreRenewals },
};

const ACTION_SUMMARIES = { dismiss: "Dismiss a row", restore: "Undo the dismissal of a row" };

export const worklistRoutes: Routes = async (app, { context }) => {
  app.get(
    "/worklist",
    {
      schema: { summary: "Count the rows of each list", response: { 200: worklistCountsSchema } },
    },
    (request) => request.readAsTenant((tenant) => countWorklistRows(tenant, context.clock.now())),
  );

  for (const name of worklistNameSchema.options) {
    const list: ListDefinition<WorklistName> = LISTS[name];
    const pageSchema = createPageSchema<WorklistItem<WorklistName>>(WORKLIST_ITEM_SCHEMAS[name]);
    app.get(
      `/worklist/${name}`,
      {
        schema: {
          summary: list.summary,
          querystring: pageQuerySchema,
          response: { 200: pageSchema },
        },
      },
      (request) => request.runAsTenant((tenant) => list.listRows(tenant, request.query)),
    );
  }

  for (const name of dismissibleWorklistNameSchema.options) {
    for (const action of ["dismiss", "restore"] as const) {
      app.post(
        `/worklist/${name}/:id/${action}`,
        {
          // Dismissing or restoring a renewal replays the patient's medicines.
          config: { isExpensive: name === "renewals" },
          schema: {
            summary: ACTION_SUMMARIES[action],
            params: idParamsSchema,
            response: { 204: z.undefined() },
          },
        },
        async (request, reply) => {
          await request.runAsTenant((tenant) =>
            ROW_ACTIONS[name][action](tenant, request.params.id),
          );
          return reply.status(204).send();
        },
      );
    }
  }
};
