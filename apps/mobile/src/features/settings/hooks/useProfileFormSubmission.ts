import { useNavigation } from "@react-navigation/native";
import type { ProfileChanges } from "@rubrica/clinical/accounts";
import { useRef, type ReactElement } from "react";
import type { FieldValues, UseFormReturn } from "react-hook-form";
import { showToast } from "../../../components/feedback/Toast";
import { useFormSubmission, type FormSubmission } from "../../../forms/useFormSubmission";
import { useLeaveGuard } from "../../../forms/useLeaveGuard";
import { useUpdateProfileMutation } from "../api";

/** Saves the edited fields of `form` and goes back. Leaving with unsaved changes asks first. */
export function useProfileFormSubmission<Values extends FieldValues, Output extends ProfileChanges>(
  form: UseFormReturn<Values, unknown, Output>,
  savedMessage: string,
): { submission: FormSubmission; confirmationSheet: ReactElement | null } {
  const navigation = useNavigation();
  const [updateProfile] = useUpdateProfileMutation();
  const { isDirty, dirtyFields } = form.formState;
  const { allowLeaving, confirmationSheet } = useLeaveGuard(isDirty);
  // After a lost response, a field that is typed back to its first value must be sent again.
  const sentNames = useRef(new Set<string>());
  const submission = useFormSubmission(form, async (values) => {
    // Sending an unedited field would revert a change made on another phone.
    const changes = Object.entries(values).filter(
      ([name]) => name in dirtyFields || sentNames.current.has(name),
    );
    for (const [name] of changes) sentNames.current.add(name);
    await updateProfile(Object.fromEntries(changes)).unwrap();
    showToast(savedMessage);
    allowLeaving();
    navigation.goBack();
  });
  return { submission, confirmationSheet };
}
