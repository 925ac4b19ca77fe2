import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { ToothField } from "../../../components/clinical/ToothField";
import { TextField } from "../../../components/fields/TextField";
import { useProfessional } from "../../../store/hooks";
import type { VisitFormState } from "../hooks/useVisitForm";

type Props = { form: VisitFormState; label: string; placeholder: string; hint: string };

/** The note's text, and for a dentist its teeth. */
export function VisitTextFields({ form, ...wording }: Props): ReactElement {
  const { t } = useTranslation("history");
  const isDentist = useProfessional().profession === "dentist";
  const { visit, changeVisit, errors, isSaving } = form;
  return (
    <>
      <TextField
        multiline
        {...wording}
        value={visit.text}
        error={errors.text}
        readOnly={isSaving}
        onChangeText={(text) => changeVisit({ text })}
        style={styles.text}
      />
      {isDentist && (
        <ToothField
          label={t("noteForm.teeth")}
          teeth={visit.teeth}
          onChange={(teeth) => changeVisit({ teeth })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ text: { minHeight: 120 } });
