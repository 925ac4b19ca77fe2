import type { ReactElement } from "react";
import { Button } from "../../../components/buttons/Button";
import { RequestErrorCard } from "../../../components/feedback/RequestErrorCard";
import { useProfessional } from "../../../store/hooks";
import { useShareDownload } from "../hooks/useShareDownload";

type Props = { label: string; path: string; fileName: string; mimeType: string };

/** Shares the FHIR export at `path`, in the document language. */
export function DownloadButton({ label, path, ...file }: Props): ReactElement {
  const { documentLanguage } = useProfessional();
  const { shareDownload, isSharing, error } = useShareDownload();
  const shareFile = (): void =>
    void shareDownload({ ...file, path: `${path}?language=${documentLanguage}` });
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
