import type { FastifyReply } from "fastify";
import type { PdfFile } from "./documentPdfs";

export function sendPdf(reply: FastifyReply, { fileName, content }: PdfFile): FastifyReply {
  return reply
    .type("application/pdf")
    .header("content-disposition", `attachment; filename="${fileName}"`)
    .send(content);
}
