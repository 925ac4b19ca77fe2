import { getAttachmentPath } from "@rubrica/clinical/attachments";
import type { CalendarDate } from "@rubrica/clinical/common";
import type { AttachmentHistoryEntry } from "@rubrica/clinical/history";
import { baseApi } from "../../store/baseApi";

/** The server's two minutes for a transfer, and its time to convert a photo. */
const TRANSFER_TIMEOUT_MS = 150_000;

export type AttachmentKey = { patientId: string; id: string };

export type AttachmentDetails = { date: CalendarDate; teeth: string[]; answersId?: string };

type UploadRequest = AttachmentKey &
  AttachmentDetails & {
    title: string;
    content: ArrayBuffer;
    onUploadProgress: (fraction: number) => void;
  };

/** Images stay in memory, so that nothing is left on the phone, and a sign-out drops them. */
export const IMAGE_REQUEST = {
  expectsImage: true,
  skipOfflineCache: true,
  timeoutMs: TRANSFER_TIMEOUT_MS,
};

export const { endpoints: attachmentEndpoints } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getThumbnail: build.query<string, AttachmentKey>({
      query: ({ patientId, id }) => ({
        ...IMAGE_REQUEST,
        url: getAttachmentPath(patientId, id),
        params: { size: "thumbnail" },
      }),
    }),
    getPhoto: build.query<string, AttachmentKey>({
      query: ({ patientId, id }) => ({ ...IMAGE_REQUEST, url: getAttachmentPath(patientId, id) }),
      keepUnusedDataFor: 30,
    }),
    uploadAttachment: build.mutation<AttachmentHistoryEntry, UploadRequest>({
      query: ({ patientId, id, title, date, teeth, answersId, content, onUploadProgress }) => ({
        url: getAttachmentPath(patientId, id),
        method: "PUT",
        params: { title, date, teeth: teeth.join(","), answersId },
        body: content,
        contentType: "application/octet-stream",
        timeoutMs: TRANSFER_TIMEOUT_MS,
        onUploadProgress,
      }),
    }),
    withdrawAttachment: build.mutation<unknown, AttachmentKey>({
      query: ({ patientId, id }) => ({ url: getAttachmentPath(patientId, id), method: "DELETE" }),
    }),
  }),
});

export const useGetPhotoQuery = attachmentEndpoints.getPhoto.useQuery;

export const {
  useQueryState: useThumbnailQueryState,
  useQuerySubscription: useThumbnailSubscription,
} = attachmentEndpoints.getThumbnail;
