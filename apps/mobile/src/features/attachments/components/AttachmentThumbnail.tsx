import type { AttachmentHistoryEntry } from "@rubrica/clinical/history";
import type { ReactElement } from "react";
import { useThumbnail } from "../hooks/useThumbnail";
import { FileTile } from "./FileTile";

type Props = { patientId: string; entry: AttachmentHistoryEntry };

function PhotoThumbnail({ patientId, entry: { id, mediaType } }: Props): ReactElement {
  const imageUri = useThumbnail(patientId, id);
  return <FileTile id={id} mediaType={mediaType} imageUri={imageUri} />;
}

/** For the row of a PagedList that has the entry's id. A PDF has none. */
export function AttachmentThumbnail(props: Props): ReactElement | null {
  return props.entry.mediaType === "image/jpeg" ? <PhotoThumbnail {...props} /> : null;
}
