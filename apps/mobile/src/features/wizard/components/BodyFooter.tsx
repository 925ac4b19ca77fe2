import type { DocumentBody } from "@rubrica/clinical/documents";
import type { ReactElement } from "react";
import { AlertCard } from "../../../components/AlertCard";
import { Button } from "../../../components/Button";
import { useDraftBody } from "../hooks/useDraftBody";
import type { WizardDraft } from "../hooks/useWizardDraft";

type Props = { draft: WizardDraft; label: string; onSubmit: (body: DocumentBody) => void };

export function BodyFooter({
  draft: { saveStatus, rejection },
  label,
  onSubmit,
}: Props): ReactElement {
  const body = useDraftBody();
  return (
    <>
      {saveStatus === "failed" && (
        <AlertCard
          tone="danger"
          title={rejection ? "This draft is only on this phone" : "This draft is not saved"}
          message={rejection?.message ?? "Free some space on this phone, or connect."}
        />
      )}
      <Button label={label} onPress={() => onSubmit(body)} />
    </>
  );
}
