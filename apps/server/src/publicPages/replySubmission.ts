import type { Multipart, MultipartFile } from "@fastify/multipart";
import { createLocalized, MAX_FILE_BYTES, type Localized } from "@rubrica/clinical/common";
import { MAX_REPLY_FILE_COUNT, type ReplyFormValues } from "@rubrica/clinical/replies";
import { errorCodes, type FastifyRequest } from "fastify";
import { prepareContent } from "../attachments/content";
import type { ReceivedFile } from "../attachments/storeAttachment";
import { ApiError, createValidationError } from "../common/errors";
import type { ServerContext } from "../context";
import { discardUpload, storeUpload, type Upload } from "../files/uploads";
import { discardBody } from "../http/errorHandler";

/** The longest valid text, percent-encoded, with room for its answers. */
export const MAX_PLAIN_FORM_BYTES = 300 * 1024;

/** Reading stops earlier than this for any form that a browser sends. */
const MAX_MULTIPART_BYTES = (MAX_REPLY_FILE_COUNT + 1) * MAX_FILE_BYTES;

export const MULTIPART_LIMITS = {
  parts: 16,
  // A text that is cut at this size still has over 20,000 characters, so validation refuses it.
  fieldSize: 96 * 1024,
  // `storeUpload` limits each file, and stops reading.
  fileSize: Infinity,
};

const MAX_FILE_NAME_LENGTH = 80;

const MESSAGES = {
  tooManyFiles: { en: "Add at most 3 files.", "pt-BR": "Anexe no máximo 3 arquivos." },
  largeFile: {
    en: "This file is over 10 MB. Choose a smaller one.",
    "pt-BR": "Este arquivo tem mais de 10 MB. Escolha um menor.",
  },
  malformed: {
    en: "The form did not arrive whole. Send it again.",
    "pt-BR": "O formulário não chegou inteiro. Envie de novo.",
  },
} satisfies Record<string, Localized>;

type NamedUpload = Upload & { fileName: string };

/** Filled in as the body arrives, so that it holds the typed text when reading fails. */
export type Submission = { values: ReplyFormValues; hasFiles: boolean; uploads: NamedUpload[] };

type FileHandler = (part: MultipartFile) => Promise<void>;

/** A browser escapes a double quote in a file's name. */
function formatFileName(submittedName: string): string {
  return submittedName.replaceAll("%22", '"').slice(0, MAX_FILE_NAME_LENGTH);
}

function createFileError(fileName: string, message: Localized): ApiError {
  return createValidationError({
    files: createLocalized((language) => `“${fileName}”: ${message[language]}`),
  });
}

/** The parser's own errors carry no status code. */
async function* generateParts(request: FastifyRequest): AsyncGenerator<Multipart> {
  try {
    yield* request.parts();
  } catch {
    throw new ApiError(400, { code: "malformed_request", message: MESSAGES.malformed });
  }
}

async function readParts(
  request: FastifyRequest,
  submission: Submission,
  handleFile: FileHandler | null,
): Promise<void> {
  for await (const part of generateParts(request)) {
    if (part.type === "field") {
      submission.values[part.fieldname] = String(part.value);
      continue;
    }
    // A browser sends a part with no file name for each file input that was left empty.
    if (part.filename) submission.hasFiles = true;
    if (handleFile) await handleFile(part);
    else if (part.filename) return;
    else part.file.resume();
  }
}

async function readMultipartBody(
  request: FastifyRequest,
  submission: Submission,
  handleFile: FileHandler | null,
): Promise<void> {
  let byteCount = 0;
  function limitBodySize(chunk: Buffer): void {
    byteCount += chunk.length;
    if (byteCount > MAX_MULTIPART_BYTES) request.raw.destroy();
  }

  request.raw.on("data", limitBodySize);
  try {
    await readParts(request, submission, handleFile);
  } finally {
    request.raw.off("data", limitBodySize).unpipe();
    discardBody(request);
  }
}

/** Reads the text that precedes the first file, which in the form is all of it. Never rejects. */
export async function readTypedText(
  request: FastifyRequest,
  submission: Submission,
): Promise<void> {
  if (request.isMultipart()) await readMultipartBody(request, submission, null).catch(() => {});
}

/** Streams each file into the store. The caller discards `submission.uploads`, also after a throw. */
export async function readSubmission(
  context: ServerContext,
  request: FastifyRequest,
  professionalId: string,
  submission: Submission,
): Promise<void> {
  async function storeFile({ file, filename }: MultipartFile): Promise<void> {
    const fileName = filename ? formatFileName(filename) : `#${submission.uploads.length + 1}`;
    const upload = await storeUpload(context, professionalId, file).catch((error: unknown) => {
      const isTooLarge = error instanceof errorCodes.FST_ERR_CTP_BODY_TOO_LARGE;
      throw isTooLarge ? createFileError(fileName, MESSAGES.largeFile) : error;
    });
    const isEmptyInput = !filename && upload.byteCount === 0;
    if (isEmptyInput) return discardUpload(context, upload);

    submission.uploads.push({ ...upload, fileName });
    if (submission.uploads.length > MAX_REPLY_FILE_COUNT)
      throw createValidationError({ files: MESSAGES.tooManyFiles });
  }

  if (request.isMultipart()) await readMultipartBody(request, submission, storeFile);
}

/** Checks and converts each upload as a patient's file. A refusal names the file. */
export async function prepareFiles(
  context: ServerContext,
  uploads: NamedUpload[],
): Promise<ReceivedFile[]> {
  const files: ReceivedFile[] = [];
  for (const upload of uploads) {
    const content = await prepareContent(context, upload).catch((error: unknown) => {
      const isRefused = error instanceof ApiError && error.statusCode === 422;
      throw isRefused ? createFileError(upload.fileName, error.body.message) : error;
    });
    files.push({ upload, content });
  }
  return files;
}
