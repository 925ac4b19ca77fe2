import { useNavigation } from "@react-navigation/native";
import { isEmptyVisit } from "@rubrica/clinical/history";
import { Keyboard } from "react-native";
import { showToast } from "../../../components/feedback/Toast";
import { useErrorScrolling } from "../../../forms/useErrorScrolling";
import { useStableCallback } from "../../../utils/useStableCallback";
import type { SaveOutcome } from "../../sync/saveRecords";
import { useVisitForm, type VisitFormState, type VisitSource } from "./useVisitForm";

export type VisitScreenState = {
  form: VisitFormState;
  scrolling: ReturnType<typeof useErrorScrolling>;
  /** Calls `leaveForm` once everything is saved. */
  saveAndLeave: (leaveForm: () => void) => Promise<void>;
  /** Saves, and goes back. */
  submitVisit: () => void;
};

export function useVisitScreen(
  source: VisitSource,
  savedMessages: Record<SaveOutcome, string>,
): VisitScreenState {
  const navigation = useNavigation();
  const scrolling = useErrorScrolling();
  const form = useVisitForm(source, scrolling.scrollToFirstError);

  const saveAndLeave = useStableCallback(async (leaveForm: () => void) => {
    Keyboard.dismiss();
    const outcome = await form.saveVisit();
    if (!outcome) return;
    showToast(savedMessages[outcome]);
    if (navigation.isFocused()) leaveForm();
  });

  const submitVisit = useStableCallback(() => {
    // Nothing is left once the file that failed has been removed.
    const hasSavedParts = form.hasSavedRecords || form.uploads.storedCount > 0;
    if (isEmptyVisit(form.visit) && hasSavedParts) navigation.goBack();
    else void saveAndLeave(navigation.goBack);
  });

  return { form, scrolling, saveAndLeave, submitVisit };
}
