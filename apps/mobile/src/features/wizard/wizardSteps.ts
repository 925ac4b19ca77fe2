import type { WizardRoutes } from "../../types/routes/wizard";

export type WizardStep = "type" | "patient" | "body" | "preview";
export type WizardParams = WizardRoutes["DocumentWizard"];

/** The steps whose answers `params` does not give, in order. */
export function listWizardSteps({
  draftId,
  choice,
  initialBody,
  patientId,
}: WizardParams): WizardStep[] {
  const steps: WizardStep[] = [];
  if (!draftId && !choice && !initialBody) steps.push("type");
  if (!draftId && !patientId) steps.push("patient");
  return [...steps, "body", "preview"];
}
