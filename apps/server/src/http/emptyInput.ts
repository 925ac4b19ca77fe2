import type { FastifyInstance, FastifyRequest } from "fastify";
import { z } from "zod";

function isPagedListRequest(request: FastifyRequest): boolean {
  const querySchema = request.routeOptions.schema?.querystring;
  return querySchema instanceof z.ZodObject && "cursor" in querySchema.shape;
}

/** Treats a list's empty filter, as in `?type=`, and an empty JSON body as omitted. */
export function ignoreEmptyInput(app: FastifyInstance): void {
  app.addHook("preValidation", (request, _reply, done) => {
    // On other routes, omitting a value can widen the request: no `sections` exports all of them.
    if (isPagedListRequest(request)) {
      const entries = Object.entries(request.query ?? {});
      request.query = Object.fromEntries(entries.filter(([, value]) => value !== ""));
    }
    done();
  });

  const parseJson = app.getDefaultJsonParser("error", "error");
  app.addContentTypeParser(
    "application/json",
    { parseAs: "string" },
    (request, body: string, done) => (body === "" ? done(null) : parseJson(request, body, done)),
  );
}
