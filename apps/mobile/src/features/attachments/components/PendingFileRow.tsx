import {
  ATTACHMENT_TYPE_LABELS,
  findTitleError,
  type PendingAttachment,
} from "@rubrica/clinical/attachments";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { IconButton } from "../../../components/buttons/IconButton";
import { RequestErrorCard } from "../../../components/feedback/RequestErrorCard";
import { TextField } from "../../../components/fields/TextField";
import { Row } from "../../../components/primitives/Row";
import { useLanguage } from "../../../i18n/language";
import { spacing } from "../../../theme";
import type { AttachmentUploads } from "../hooks/useAttachmentUploads";
import { FileTile } from "./FileTile";
import { UploadProgress } from "./UploadProgress";

type Props = {
  file: PendingAttachment;
  /** Counted from 1. */
  position: number;
  uploads: AttachmentUploads;
  onRetry: () => void;
};

export function PendingFileRow({ file, position, uploads, onRetry }: Props): ReactElement {
  const { t } = useTranslation("attachments");
  const language = useLanguage();
  const { id, uri, mediaType, title } = file;
  const { progress, isPicking } = uploads;
  const error = uploads.errors[id];
  const isLocked = isPicking || progress !== null;

  return (
    <View style={styles.file}>
      <Row alignTop>
        <FileTile
          id={id}
          mediaType={mediaType}
          imageUri={mediaType === "image/jpeg" ? uri : undefined}
        />
        <TextField
          grow
          hideLabel
          label={t("picker.title", { position })}
          placeholder={ATTACHMENT_TYPE_LABELS[mediaType][language]}
          value={title}
          error={findTitleError(title)?.[language]}
          readOnly={isLocked}
          returnKeyType="done"
          onChangeText={(text) => uploads.renameFile(id, text)}
          trailing={
            <IconButton
              icon="close"
              tone="neutral"
              label={t("picker.remove", { position })}
              disabled={isLocked}
              onPress={() => uploads.removeFile(id)}
            />
          }
        />
      </Row>
      {progress && !error && (
        <UploadProgress
          label={t("picker.progress", { position })}
          fraction={progress.id === id ? progress.fraction : 0}
        />
      )}
      <RequestErrorCard error={error} onRetry={onRetry} />
    </View>
  );
}

const styles = StyleSheet.create({ file: { gap: spacing.xs } });
