import { useNavigation } from "@react-navigation/native";
import { toTemplateBody } from "@rubrica/clinical/documents";
import { useState, type ReactElement } from "react";
import { ConfirmSheet } from "../../../components/ConfirmSheet";
import { IconButton } from "../../../components/IconButton";
import { IconTile } from "../../../components/IconTile";
import { ListRow } from "../../../components/ListRow";
import { Sheet } from "../../../components/Sheet";
import { showToast } from "../../../components/Toast";
import type { MainNavigation } from "../../../types/navigation";
import { useDraftBody } from "../hooks/useDraftBody";
import type { WizardDraft } from "../hooks/useWizardDraft";

type Props = { draft: WizardDraft; onDiscarded: () => void };

export function DraftMenu({ draft, onDiscarded }: Props): ReactElement {
  const navigation = useNavigation<MainNavigation>();
  const body = useDraftBody();
  const [openSheet, setOpenSheet] = useState<"options" | "discard" | null>(null);

  function saveAsTemplate(): void {
    setOpenSheet(null);
    navigation.navigate("TemplateEditor", {
      initialBody: toTemplateBody(body, draft.context),
    });
  }

  function discardDraft(): void {
    draft.actions.discardDraft();
    showToast("Draft discarded");
    setOpenSheet(null);
    onDiscarded();
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        tone="neutral"
        label="Draft options"
        onPress={() => setOpenSheet("options")}
      />
      {openSheet === "options" && (
        <Sheet title="Draft options" onClose={() => setOpenSheet(null)}>
          <ListRow
            title="Save as template"
            subtitle="Reuse it, without this patient's details"
            leading={<IconTile icon="copy-outline" />}
            onPress={saveAsTemplate}
          />
          <ListRow
            title="Discard draft"
            subtitle="Delete what you have written"
            leading={<IconTile icon="trash-outline" tone="danger" />}
            onPress={() => setOpenSheet("discard")}
          />
        </Sheet>
      )}
      {openSheet === "discard" && (
        <ConfirmSheet
          isDestructive
          title="Discard this draft?"
          message="It is deleted from all your devices. This cannot be undone."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          onConfirm={discardDraft}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}
