import type { ReactElement } from "react";
import { Button } from "../../../components/Button";
import { RequestErrorCard } from "../../../components/RequestErrorCard";
import { useShareDownload } from "../../pdf/hooks/useShareDownload";

type Props = { label: string; path: string; fileName: string; mimeType: string };

export function DownloadButton({ label, ...file }: Props): ReactElement {
  const { shareDownload, isSharing, error } = useShareDownload();
  const shareFile = (): void => void shareDownload(file);
  return (
    <>
      <RequestErrorCard error={error} onRetry={shareFile} />
      <Button
        variant="tinted"
        icon="download-outline"
        label={label}
        isLoading={isSharing}
        onPress={shareFile}
      />
    </>
  );
}
