import { ZIP_TYPE } from "@rubrica/clinical/recordExport";
import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { useApiUrl } from "../../../api/apiUrl";
import { useDeviceServices } from "../../../services/deviceServices";
import type { LocalFile } from "../../../services/fileService";
import { useAppSelector, useToday } from "../../../store/hooks";

type DownloadState =
  | { status: "idle" | "failed" }
  | { status: "downloading"; byteCount: number }
  | { status: "downloaded"; file: LocalFile };

type ArchiveDownload = { state: DownloadState; startDownload(): void; cancelDownload(): void };

/** Unmounting cancels the download, so that no file arrives after a sign-out. */
export function useArchiveDownload(): ArchiveDownload {
  const { t } = useTranslation("recordExport");
  const { files } = useDeviceServices();
  const apiUrl = useApiUrl();
  const token = useAppSelector((state) => state.session.token);
  const today = useToday();
  const [state, setState] = useState<DownloadState>({ status: "idle" });
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  function startDownload(): void {
    if (!token || controllerRef.current) return;
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;

    function reportProgress(byteCount: number): void {
      if (!signal.aborted) setState({ status: "downloading", byteCount });
    }
    function finishDownload(finalState: DownloadState): void {
      if (signal.aborted) return;
      controllerRef.current = null;
      setState(finalState);
    }

    reportProgress(0);
    files
      .downloadFile({
        url: `${apiUrl}/me/archive`,
        token,
        fileName: `${t("archive.fileName")}-${today}.zip`,
        mimeType: ZIP_TYPE,
        signal,
        onProgress: reportProgress,
      })
      .then(
        (file) => finishDownload({ status: "downloaded", file }),
        () => finishDownload({ status: "failed" }),
      );
  }

  function cancelDownload(): void {
    controllerRef.current?.abort();
    controllerRef.current = null;
    setState({ status: "idle" });
  }

  return { state, startDownload, cancelDownload };
}
