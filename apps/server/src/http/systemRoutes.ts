import { z } from "zod";
import { ApiError } from "../common/errors";
import type { Routes } from "../context";

export const systemRoutes: Routes = async (app, { context }) => {
  app.get("/openapi.json", { schema: { hide: true } }, async () => app.swagger());

  app.get(
    "/health",
    {
      schema: {
        summary: "Check that the database answers",
        response: { 200: z.object({ status: z.string() }) },
      },
    },
    async () => {
      await context.pool.query("SELECT 1").catch(() => {
        throw new ApiError(503, {
          code: "unavailable",
          message: {
            en: "The database is unavailable.",
            "pt-BR": "O banco de dados está indisponível.",
          },
        });
      });
      return { status: "ok" };
    },
  );
};
