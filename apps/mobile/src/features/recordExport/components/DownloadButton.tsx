import type { ReactElement } from "react";
import { Button } from "../../../components/buttons/Button";
import { RequestErrorCard } from "../../../components/feedback/RequestErrorCard";
import { useShareDownload } from "../hooks/useShareDownload";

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
