import { useNavigation } from "@react-navigation/native";
import { ATTACHMENT_TYPE_LABELS, getAttachmentFileName } from "@rubrica/clinical/attachments";
import { getReplyFilePath, type Reply, type ReplyFile } from "@rubrica/clinical/replies";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { RequestErrorCard } from "../../../components/feedback/RequestErrorCard";
import { ListRow } from "../../../components/lists/ListRow";
import { Spinner } from "../../../components/primitives/Spinner";
import { useLanguage } from "../../../i18n/language";
import type { MainNavigation } from "../../../types/navigation";
import { FileTile } from "../../attachments/components/FileTile";
import { useShareDownload } from "../../recordExport/hooks/useShareDownload";
import { useGetReplyImageQuery } from "../api";

type Props = { reply: Reply; file: ReplyFile; position: number };

/** A photo opens in the app, and a PDF in the phone's share sheet. */
export function ReplyFileRow({ reply, file, position }: Props): ReactElement {
  const { t } = useTranslation("replies");
  const language = useLanguage();
  const navigation = useNavigation<MainNavigation>();
  const { shareDownload, isSharing, error } = useShareDownload();
  const fileKey = { replyId: reply.id, fileId: file.id };
  const isPhoto = file.mediaType === "image/jpeg";
  const thumbnail = useGetReplyImageQuery(
    { ...fileKey, size: "thumbnail" },
    { skip: !isPhoto, refetchOnMountOrArgChange: false },
  );
  const title = t("files.name", {
    type: ATTACHMENT_TYPE_LABELS[file.mediaType][language],
    position,
  });

  function openFile(): void {
    if (isPhoto) return navigation.navigate("ReplyPhoto", { ...fileKey, title });
    if (isSharing) return;
    void shareDownload({
      path: getReplyFilePath(reply.id, file.id),
      fileName: getAttachmentFileName({ ...file, date: reply.date }),
      mimeType: file.mediaType,
    });
  }

  return (
    <>
      <ListRow
        flat
        title={title}
        leading={
          <FileTile id={file.id} mediaType={file.mediaType} imageUri={thumbnail.currentData} />
        }
        trailing={isSharing ? <Spinner /> : undefined}
        onPress={openFile}
      />
      <RequestErrorCard error={error} onRetry={openFile} />
    </>
  );
}
