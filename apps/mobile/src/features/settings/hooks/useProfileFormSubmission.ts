import { useNavigation } from "@react-navigation/native";
import type { ProfileChanges } from "@rubrica/clinical/accounts";
import type { ReactElement } from "react";
import type { FieldValues, UseFormReturn } from "react-hook-form";
import { showToast } from "../../../components/Toast";
import { useLeaveGuard } from "../../../components/useLeaveGuard";
import { useFormSubmission, type FormSubmission } from "../../auth/hooks/useFormSubmission";
import { useUpdateProfileMutation } from "../api";

/** Saves `form` to the profile and goes back. Leaving with unsaved changes asks first. */
export function useProfileFormSubmission<Values extends FieldValues, Output extends ProfileChanges>(
  form: UseFormReturn<Values, unknown, Output>,
  savedMessage: string,
): { submission: FormSubmission; confirmationSheet: ReactElement | null } {
  const navigation = useNavigation();
  const [updateProfile] = useUpdateProfileMutation();
  const { allowLeaving, confirmationSheet } = useLeaveGuard(form.formState.isDirty);
  const submission = useFormSubmission(form, async (changes) => {
    await updateProfile(changes).unwrap();
    showToast(savedMessage);
    allowLeaving();
    navigation.goBack();
  });
  return { submission, confirmationSheet };
}
