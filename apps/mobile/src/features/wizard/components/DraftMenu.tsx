import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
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
  const { t } = useTranslation(["wizard", "common"]);
  const [view, setView] = useState<"options" | "discard" | null>(null);

  function closeSheet(): void {
    setView(null);
  }

  function discardDraft(): void {
    draft.actions.discardDraft();
    showToast(t("draftMenu.discarded"));
    closeSheet();
    onDiscarded();
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        tone="neutral"
        label={t("draftMenu.optionsTitle")}
        onPress={() => setView("options")}
      />
      {view !== null && (
        <Sheet title={t(`draftMenu.${view}Title`)} onClose={closeSheet}>
          {view === "options" ? (
            <>
              <SaveDraftAsTemplateRow draft={draft} onOpen={closeSheet} />
              <ListRow
                flat
                title={t("draftMenu.discard")}
                subtitle={t("draftMenu.discardHint")}
                leading={<IconTile icon="trash-outline" tone="danger" />}
                onPress={() => setView("discard")}
              />
            </>
          ) : (
            <>
              <AppText>{t("draftMenu.discardMessage")}</AppText>
              <Row>
                <Button
                  grow
                  variant="outlined"
                  label={t("common:actions.keepEditing")}
                  onPress={closeSheet}
                />
                <Button
                  grow
                  variant="danger"
                  label={t("common:actions.discard")}
                  onPress={discardDraft}
                />
              </Row>
            </>
          )}
        </Sheet>
      )}
    </>
  );
}
