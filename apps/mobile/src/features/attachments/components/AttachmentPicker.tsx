import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "../../../components/buttons/Button";
import { AlertCard } from "../../../components/feedback/AlertCard";
import { useIsNarrowLayout } from "../../../components/layout/useIsNarrowLayout";
import { AppText } from "../../../components/primitives/AppText";
import type { IconName } from "../../../components/primitives/Icon";
import { Row } from "../../../components/primitives/Row";
import { Spinner } from "../../../components/primitives/Spinner";
import type { FileSource } from "../../../services/filePicker";
import { useIsOffline } from "../../../store/hooks";
import { useIsLocalOnlyPatient } from "../../../store/outboxHooks";
import { spacing } from "../../../theme";
import type { AttachmentUploads } from "../hooks/useAttachmentUploads";
import { PendingFileRow } from "./PendingFileRow";
import { PickingProblemCard } from "./PickingProblemCard";

const SOURCES: { source: FileSource; icon: IconName }[] = [
  { source: "camera", icon: "camera-outline" },
  { source: "library", icon: "images-outline" },
  { source: "pdf", icon: "document-attach-outline" },
];

/** `onRetry` submits the form again, which sends the files that remain. */
type Props = { uploads: AttachmentUploads; onRetry: () => void };

export function AttachmentPicker({ uploads, onRetry }: Props): ReactElement {
  const { t } = useTranslation("attachments");
  const isNarrow = useIsNarrowLayout();
  const isOffline = useIsOffline();
  const isLocalOnly = useIsLocalOnlyPatient(uploads.patientId);
  const { files, storedCount, problems, isPicking, progress } = uploads;
  const isUnavailable = isOffline || isLocalOnly;
  const hasFailed = Object.keys(uploads.errors).length > 0;

  return (
    <View style={styles.picker}>
      {storedCount > 0 && (files.length > 0 || hasFailed) && (
        <AlertCard tone="success" title={t("picker.saved", { count: storedCount })} />
      )}
      {files.length > 0 && (
        <AppText variant="label">{t("picker.titles", { count: files.length })}</AppText>
      )}
      {files.map((file, index) => (
        <PendingFileRow
          key={file.id}
          file={file}
          position={index + 1}
          uploads={uploads}
          onRetry={onRetry}
        />
      ))}
      {isPicking && <Spinner label={t("picker.preparing")} />}
      {problems.map((problem, index) => (
        <PickingProblemCard key={index} problem={problem} />
      ))}
      <Row wrap>
        {SOURCES.map(({ source, icon }) => (
          <Button
            key={source}
            grow
            compact
            variant="tinted"
            icon={isNarrow ? undefined : icon}
            label={t(`sources.${source}`)}
            disabled={isUnavailable || isPicking || progress !== null}
            onPress={() => void uploads.addFiles(source)}
          />
        ))}
      </Row>
      {isUnavailable && (
        <AppText variant="secondary" color="warning" role="alert">
          {isOffline ? t("picker.offline") : t("picker.unsyncedPatient")}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ picker: { gap: spacing.sm } });
