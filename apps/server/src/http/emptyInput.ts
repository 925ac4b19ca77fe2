import type { FastifyInstance } from "fastify";

/** Treats an empty query value, as in `?type=`, and an empty JSON body as omitted. */
export function ignoreEmptyInput(app: FastifyInstance): void {
  app.addHook("preValidation", (request, _reply, done) => {
    const entries = Object.entries(request.query ?? {});
    request.query = Object.fromEntries(entries.filter(([, value]) => value !== ""));
    done();
  });

  const parseJson = app.getDefaultJsonParser("error", "error");
  app.addContentTypeParser(
    "application/json",
    { parseAs: "string" },
    (request, body: string, done) => (body === "" ? done(null) : parseJson(request, body, done)),
  );
}
