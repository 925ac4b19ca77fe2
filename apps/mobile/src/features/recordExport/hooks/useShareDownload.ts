import { useTranslation } from "react-i18next";
import { useApiUrl } from "../../../api/apiUrl";
import { useDeviceServices } from "../../../services/deviceServices";
import { useShareTask, type ShareState } from "../../../services/useShareTask";
import { useAppSelector } from "../../../store/hooks";

type DownloadSharing = ShareState & {
  /** `path` is an API path. Never rejects; a failure sets `error`. */
  shareDownload(file: { path: string; fileName: string; mimeType: string }): Promise<void>;
};

export function useShareDownload(): DownloadSharing {
  const { t } = useTranslation("recordExport");
  const { files } = useDeviceServices();
  const apiUrl = useApiUrl();
  const token = useAppSelector((state) => state.session.token);
  const { runShareTask, ...state } = useShareTask(t("downloadFailed"));
  return {
    ...state,
    async shareDownload({ path, ...file }) {
      if (!token) return;
      await runShareTask(async () =>
        files.shareFile(await files.downloadFile({ ...file, url: apiUrl + path, token })),
      );
    },
  };
}
