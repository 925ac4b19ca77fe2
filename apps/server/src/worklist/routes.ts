import { createPageSchema, idParamsSchema, pageQuerySchema } from "@rubrica/clinical/common";
import {
  dismissibleWorklistNameSchema,
  WORKLIST_ITEM_SCHEMAS,
  worklistCountsQuerySchema,
  worklistCountsSchema,
  type DismissibleWorklistName,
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

type RowAction = (tenant: Tenant, rowId: string) => Promise<void>;

const ROW_ACTIONS: Record<
  DismissibleWorklistName,
  { dismissRow: RowAction; restoreRow: RowAction }
> = {
  failedDeliveries: { dismissRow: dismissFailedDelivery, restoreRow: restoreFailedDelivery },
  renewals: { dismissRow: dismissRenewals, restoreRow: restoreRenewals },
};

export const worklistRoutes: Routes = async (app, { context }) => {
  app.get(
    "/worklist",
    {
      schema: {
        summary: "Count the rows of each list",
        querystring: worklistCountsQuerySchema,
        response: { 200: worklistCountsSchema },
      },
    },
    (request) =>
      request.readAsTenant((tenant) =>
        countWorklistRows(tenant, context.clock.now(), request.query),
      ),
  );

  app.get(
    "/worklist/drafts",
    {
      schema: {
        summary: "List unsigned drafts, newest first",
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(WORKLIST_ITEM_SCHEMAS.drafts) },
      },
    },
    (request) => request.readAsTenant((tenant) => listDrafts(tenant, request.query)),
  );

  app.get(
    "/worklist/failedDeliveries",
    {
      schema: {
        summary: "List the documents whose send failed or is locked, newest first",
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(WORKLIST_ITEM_SCHEMAS.failedDeliveries) },
      },
    },
    (request) => request.readAsTenant((tenant) => listFailedDeliveries(tenant, request.query)),
  );

  app.get(
    "/worklist/replies",
    {
      schema: {
        summary: "List new replies, newest first",
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(WORKLIST_ITEM_SCHEMAS.replies) },
      },
    },
    (request) => request.readAsTenant((tenant) => listNewReplies(tenant, request.query)),
  );

  app.get(
    "/worklist/awaiting",
    {
      schema: {
        summary: "List the requests that await an answer, oldest first",
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(WORKLIST_ITEM_SCHEMAS.awaiting) },
      },
    },
    (request) => request.readAsTenant((tenant) => listAwaitedRequests(tenant, request.query)),
  );

  app.get(
    "/worklist/renewals",
    {
      schema: {
        summary: "List the patients with a renewal that is due, earliest first",
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(WORKLIST_ITEM_SCHEMAS.renewals) },
      },
    },
    (request) => request.runAsTenant((tenant) => listDueRenewals(tenant, request.query)),
  );

  for (const name of dismissibleWorklistNameSchema.options) {
    const { dismissRow, restoreRow } = ROW_ACTIONS[name];
    // Dismissing or restoring a renewal replays the patient's medicines.
    const config = { isExpensive: name === "renewals" };
    const schema = { params: idParamsSchema, response: { 204: z.undefined() } };

    app.post(
      `/worklist/${name}/:id/dismiss`,
      { config, schema: { summary: "Dismiss a row", ...schema } },
      async (request, reply) => {
        await request.runAsTenant((tenant) => dismissRow(tenant, request.params.id));
        return reply.status(204).send();
      },
    );

    app.post(
      `/worklist/${name}/:id/restore`,
      { config, schema: { summary: "Undo the dismissal of a row", ...schema } },
      async (request, reply) => {
        await request.runAsTenant((tenant) => restoreRow(tenant, request.params.id));
        return reply.status(204).send();
      },
    );
  }
};
