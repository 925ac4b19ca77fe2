import { useKeepAwake } from "expo-keep-awake";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "../../../components/buttons/Button";
import { AlertCard } from "../../../components/feedback/AlertCard";
import { AppText } from "../../../components/primitives/AppText";
import { Row } from "../../../components/primitives/Row";
import { Spinner } from "../../../components/primitives/Spinner";
import { useDeviceServices } from "../../../services/deviceServices";
import type { LocalFile } from "../../../services/fileService";
import { useShareTask } from "../../../services/useShareTask";
import { useLanguage } from "../../../i18n/language";
import { useIsOffline } from "../../../store/hooks";
import { formatByteCount } from "../formatByteCount";
import { useArchiveDownload } from "../hooks/useArchiveDownload";

type ProgressProps = { byteCount: number; onCancel: () => void };

/** The server streams the file as it makes it, so the total is unknown. */
function DownloadProgress({ byteCount, onCancel }: ProgressProps): ReactElement {
  const { t } = useTranslation(["recordExport", "common"]);
  const language = useLanguage();
  // Auto-lock would suspend the app, and with it the download.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return (
    <Row>
      <Spinner label={t("archive.downloading")} />
      <View style={styles.progress}>
        <AppText variant="bodyStrong">
          {t("archive.progress", { size: formatByteCount(byteCount, language) })}
        </AppText>
        <AppText variant="secondary">{t("archive.keepOpen")}</AppText>
      </View>
      <Button compact variant="outlined" label={t("common:actions.cancel")} onPress={onCancel} />
    </Row>
  );
}

/** The share sheet waits for a tap, because the app may have locked during a long download. */
function SaveAction({ file }: { file: LocalFile }): ReactElement {
  const { t } = useTranslation("recordExport");
  const { files } = useDeviceServices();
  const { runShareTask, isSharing, error } = useShareTask(t("archive.shareFailed"));
  return (
    <>
      {error ? (
        <AlertCard tone="danger" title={error.message} />
      ) : (
        <AlertCard
          tone="success"
          title={t("archive.readyTitle")}
          message={t("archive.readyMessage")}
        />
      )}
      <Button
        icon="share-outline"
        label={t("archive.save")}
        isLoading={isSharing}
        onPress={() => void runShareTask(() => files.shareFile(file))}
      />
    </>
  );
}

export function ArchiveActions(): ReactElement {
  const { t } = useTranslation("recordExport");
  const isOffline = useIsOffline();
  const { state, startDownload, cancelDownload } = useArchiveDownload();
  if (state.status === "downloading")
    return <DownloadProgress byteCount={state.byteCount} onCancel={cancelDownload} />;
  if (state.status === "downloaded") return <SaveAction file={state.file} />;
  return (
    <>
      {state.status === "failed" && (
        <AlertCard
          tone="danger"
          title={t("archive.failedTitle")}
          message={t("archive.failedMessage")}
        />
      )}
      <Button
        icon="download-outline"
        label={t("archive.download")}
        disabled={isOffline}
        onPress={startDownload}
      />
    </>
  );
}

const styles = StyleSheet.create({ progress: { flex: 1 } });
