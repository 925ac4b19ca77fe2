import { useNavigation } from "@react-navigation/native";
import { getDisplayName } from "@rubrica/clinical/patients";
import { useEffect, useEffectEvent, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { LoadStateCard } from "../../../components/feedback/LoadStateCard";
import { showToast } from "../../../components/feedback/Toast";
import { Screen } from "../../../components/layout/Screen";
import { ScreenHeader } from "../../../components/layout/ScreenHeader";
import type { MainNavigation } from "../../../types/navigation";
import { useWizardDraft } from "../hooks/useWizardDraft";
import type { WizardParams, WizardStep } from "../wizardSteps";
import { BodyStep } from "./BodyStep";
import { PreviewStep } from "./PreviewStep";

type Props = {
  source: WizardParams;
  step: WizardStep | undefined;
  onPreview: () => void;
  onExit: () => void;
};

/** Holds the draft open during the earlier steps too, so that stepping back keeps its text. */
export function DraftSteps({ source, step, onPreview, onExit }: Props): ReactElement | null {
  const { t } = useTranslation(["wizard", "common"]);
  const navigation = useNavigation<MainNavigation>();
  const { draft, query } = useWizardDraft(source);
  const isVisible = step === "body" || step === "preview";

  const announceKeptDraft = useEffectEvent(() => {
    const saveStatus = draft?.actions.readSaveStatus();
    if (!draft || saveStatus === "untouched" || saveStatus === "failed") return;
    showToast(t("draft.kept", { patientName: getDisplayName(draft.context.patient) }));
  });
  useEffect(() => {
    if (!isVisible) announceKeptDraft();
  }, [isVisible]);

  if (!isVisible) return null;
  if (!draft) {
    return (
      <Screen header={<ScreenHeader title={t("draft.title")} />}>
        <LoadStateCard subject={t("draft.subject")} query={query} />
      </Screen>
    );
  }
  if (step === "preview") return <PreviewStep draft={draft} />;

  const { patientId, actions } = draft;
  const draftIds = [...(source.earlierDraftIds ?? []), draft.id];

  function addAnotherDocument(): void {
    actions.keepDraft();
    navigation.replace("DocumentWizard", { patientId, earlierDraftIds: draftIds });
  }

  function signTogether(): void {
    actions.keepDraft();
    navigation.replace("SignTogether", { patientId, documentIds: draftIds });
  }

  function getSubmitAction(): { submitLabel: string; onSubmit: () => void } {
    if (source.returnOnDone) return { submitLabel: t("common:actions.done"), onSubmit: onExit };
    if (draftIds.length > 1) return { submitLabel: t("batch.title"), onSubmit: signTogether };
    return { submitLabel: t("draft.showPreview"), onSubmit: onPreview };
  }

  return (
    <BodyStep
      draft={draft}
      offersTemplates={!source.initialBody && !source.template && !draft.replacesId}
      isDoseChange={source.isDoseChange}
      {...getSubmitAction()}
      onAddAnother={source.returnOnDone ? undefined : addAnotherDocument}
      onDiscarded={onExit}
    />
  );
}
