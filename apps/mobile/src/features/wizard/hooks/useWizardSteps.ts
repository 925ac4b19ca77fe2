import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { listWizardSteps, type WizardParams, type WizardStep } from "../wizardSteps";

/** Dispatched by the header's and Android's back buttons, and by the iOS swipe. */
const BACK_ACTION_TYPES = ["GO_BACK", "POP"];

type WizardSteps = {
  step: WizardStep | undefined;
  /** "Step 2 of 4". */
  progressLabel: string;
  /** The answers with which the body step was last entered; null before that. */
  draftSource: WizardParams | null;
  completeStep: (answer?: WizardParams) => void;
  exitWizard: () => void;
};

export function useWizardSteps(params: WizardParams): WizardSteps {
  const { t } = useTranslation("wizard");
  const navigation = useNavigation();
  const steps = listWizardSteps(params);
  const [stepIndex, setStepIndex] = useState(0);
  const [answers, setAnswers] = useState(params);
  const [draftSource, setDraftSource] = useState(steps[0] === "body" ? params : null);
  const isExiting = useRef(false);

  usePreventRemove(stepIndex > 0, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type) && !isExiting.current) setStepIndex(stepIndex - 1);
    else navigation.dispatch(action);
  });

  function completeStep(answer: WizardParams = {}): void {
    const newAnswers = { ...answers, ...answer };
    setAnswers(newAnswers);
    if (steps[stepIndex + 1] === "body") setDraftSource(newAnswers);
    setStepIndex(stepIndex + 1);
  }

  function exitWizard(): void {
    isExiting.current = true;
    navigation.goBack();
  }

  return {
    step: steps[stepIndex],
    progressLabel: t("steps.progress", { stepNumber: stepIndex + 1, stepCount: steps.length }),
    draftSource,
    completeStep,
    exitWizard,
  };
}
