import type { FastifyPluginAsync } from "fastify";

export const pdfRoute: FastifyPluginAsync = async () => {};
