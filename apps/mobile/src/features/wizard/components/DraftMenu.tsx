import { useState, type ReactElement } from "react";
import { Button } from "../../../components/buttons/Button";
import { IconButton } from "../../../components/buttons/IconButton";
import { showToast } from "../../../components/feedback/Toast";
import { ListRow } from "../../../components/lists/ListRow";
import { AppText } from "../../../components/primitives/AppText";
import { IconTile } from "../../../components/primitives/IconTile";
import { Row } from "../../../components/primitives/Row";
import { Sheet } from "../../../components/sheets/Sheet";
import { SaveAsTemplateRow } from "../../templates/components/SaveAsTemplateRow";
import { useDraftBody } from "../hooks/useDraft";
import type { WizardDraft } from "../hooks/useWizardDraft";

const SHEET_TITLES = { options: "Draft options", discard: "Discard this draft?" };

function SaveDraftAsTemplateRow({
  draft,
  onOpen,
}: {
  draft: WizardDraft;
  onOpen: () => void;
}): ReactElement {
  const body = useDraftBody(draft);
  return <SaveAsTemplateRow body={body} patientId={draft.patientId} onOpen={onOpen} />;
}

type Props = { draft: WizardDraft; onDiscarded: () => void };

/** One sheet holds both views, because iOS may refuse a modal that opens while another closes. */
export function DraftMenu({ draft, onDiscarded }: Props): ReactElement {
  const [view, setView] = useState<keyof typeof SHEET_TITLES | null>(null);

  function closeSheet(): void {
    setView(null);
  }

  function discardDraft(): void {
    draft.actions.discardDraft();
    showToast("Draft discarded");
    closeSheet();
    onDiscarded();
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        tone="neutral"
        label="Draft options"
        onPress={() => setView("options")}
      />
      {view !== null && (
        <Sheet title={SHEET_TITLES[view]} onClose={closeSheet}>
          {view === "options" ? (
            <>
              <SaveDraftAsTemplateRow draft={draft} onOpen={closeSheet} />
              <ListRow
                flat
                title="Discard draft"
                subtitle="Delete what you have written"
                leading={<IconTile icon="trash-outline" tone="danger" />}
                onPress={() => setView("discard")}
              />
            </>
          ) : (
            <>
              <AppText>It is deleted from all your devices. This cannot be undone.</AppText>
              <Row>
                <Button grow variant="outlined" label="Keep editing" onPress={closeSheet} />
                <Button grow variant="danger" label="Discard" onPress={discardDraft} />
              </Row>
            </>
          )}
        </Sheet>
      )}
    </>
  );
}
