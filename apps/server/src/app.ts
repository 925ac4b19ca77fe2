import { EventEmitter } from "node:events";
import swagger from "@fastify/swagger";
import { errorBodySchema, MAX_JSON_BYTES } from "@rubrica/clinical/common";
import Fastify, { LogController, type FastifyInstance } from "fastify";
import { jsonSchemaTransform, validatorCompiler } from "fastify-type-provider-zod";
import { accountRoutes } from "./account/routes";
import { verifyAppSecret } from "./appSecret";
import { attachmentRoutes } from "./attachments/routes";
import { credentialRoutes } from "./auth/credentialRoutes";
import { authRoutes } from "./auth/routes";
import { sessionRoutes } from "./auth/sessionRoutes";
import { createCapacity } from "./capacity/capacity";
import { createNotFoundError } from "./common/errors";
import { conditionRoutes } from "./conditions/routes";
import type { ServerContext, ServerDependencies } from "./context";
import { createDb } from "./db/database";
import { deathRoutes } from "./deaths/routes";
import { decisionSupportRoutes } from "./decisionSupport/routes";
import { deliveryRoutes } from "./delivery/routes";
import { dentistryRoutes } from "./dentistry/routes";
import { draftRoutes } from "./documents/draftRoutes";
import { documentRoutes } from "./documents/routes";
import { answerRoutes } from "./history/answerRoutes";
import { dentalEntryRoutes } from "./history/dentalEntryRoutes";
import { historyRoutes } from "./history/routes";
import { limitAnonymousBodies, requireAuthentication } from "./http/authentication";
import { limitBodyComplexity } from "./http/bodyComplexity";
import { DEADLINE_OPTIONS, limitDrainTime } from "./http/deadlines";
import { ignoreEmptyInput } from "./http/emptyInput";
import { handleError } from "./http/errorHandler";
import { logResponse } from "./http/logging";
import { systemRoutes } from "./http/systemRoutes";
import { measurementRoutes } from "./measurements/routes";
import { medicineRoutes } from "./medicines/routes";
import { refreshStalePatients } from "./medicines/stalePatients";
import { patientImportRoutes } from "./patientImport/routes";
import { patientMergeRoutes } from "./patientMerge/routes";
import { patientRoutes } from "./patients/routes";
import { printRoutes } from "./print/routes";
import { protocolRoutes } from "./protocols/routes";
import { publicPageRoutes } from "./publicPages/routes";
import { archiveRoutes } from "./recordExport/archive/routes";
import { recordExportRoutes } from "./recordExport/routes";
import { replyRoutes } from "./replies/routes";
import { suggestionRoutes } from "./suggestions/routes";
import { templateRoutes } from "./templates/routes";
import { startWorker, type Worker } from "./worker";
import { worklistRoutes } from "./worklist/routes";

const PUBLIC_ROUTES = [systemRoutes, authRoutes, publicPageRoutes];

const SIGNED_IN_ROUTES = [
  credentialRoutes,
  sessionRoutes,
  accountRoutes,
  patientRoutes,
  patientMergeRoutes,
  conditionRoutes,
  measurementRoutes,
  attachmentRoutes,
  historyRoutes,
  answerRoutes,
  medicineRoutes,
  deathRoutes,
  dentistryRoutes,
  dentalEntryRoutes,
  recordExportRoutes,
  archiveRoutes,
  draftRoutes,
  documentRoutes,
  printRoutes,
  deliveryRoutes,
  replyRoutes,
  suggestionRoutes,
  templateRoutes,
  protocolRoutes,
  decisionSupportRoutes,
  worklistRoutes,
  patientImportRoutes,
];

export type Server = { app: FastifyInstance; context: ServerContext };

/** The job worker starts when `app` is ready. `app.close()` drains both, then ends the pool. */
export async function createServer(dependencies: ServerDependencies): Promise<Server> {
  const app = Fastify({
    ...DEADLINE_OPTIONS,
    bodyLimit: MAX_JSON_BYTES,
    trustProxy: dependencies.settings.trustProxy,
    logger: dependencies.logging,
    logController: new LogController({ disableRequestLogging: true }),
    frameworkErrors: handleError,
  });
  const context: ServerContext = {
    ...dependencies,
    ownerDb: createDb(dependencies.pool),
    logger: app.log,
    capacity: createCapacity(),
    events: new EventEmitter(),
  };
  await verifyAppSecret(context.ownerDb, context.settings.appSecret);
  await refreshStalePatients(context);

  app.setValidatorCompiler(validatorCompiler);
  // Response schemas type the handlers and generate OpenAPI. The API tests enforce them.
  app.setSerializerCompiler(() => (payload) => JSON.stringify(payload));
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(() => {
    throw createNotFoundError("address");
  });
  app.addHook("onRequest", (_request, reply, done) => {
    void reply.headers({
      "cache-control": "no-store",
      "x-content-type-options": "nosniff",
      vary: "Accept-Language",
    });
    done();
  });
  ignoreEmptyInput(app);
  app.addHook("preValidation", limitBodyComplexity);
  app.addHook("onResponse", logResponse);

  await app.register(swagger, {
    openapi: {
      openapi: "3.1.0",
      info: { title: "Rubrica API", version: "0.2.0" },
      components: { securitySchemes: { bearerAuth: { type: "http", scheme: "bearer" } } },
    },
    transform: (route) => {
      const response = { default: errorBodySchema, ...(route.schema?.response as object) };
      return jsonSchemaTransform({ ...route, schema: { ...route.schema, response } });
    },
  });

  await app.register(async (publicApp) => {
    limitAnonymousBodies(publicApp);
    for (const routes of PUBLIC_ROUTES) await publicApp.register(routes, { context });
  });
  await app.register(async (signedInApp) => {
    requireAuthentication(signedInApp, context);
    for (const routes of SIGNED_IN_ROUTES) await signedInApp.register(routes, { context });
  });

  let worker: Worker | undefined;
  app.addHook("onReady", async () => {
    worker = startWorker(context);
  });
  limitDrainTime(app);
  app.addHook("onClose", async () => {
    await worker?.stop();
    await context.pool.end();
  });

  return { app, context };
}
