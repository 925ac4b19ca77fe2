import {
  BLANK_TYPE_LABELS,
  blankTypeSchema,
  createBlankFormSchema,
  toBlankFormValues,
  type BlankDefinition,
} from "@rubrica/clinical/generalDocuments";
import { useState, type ReactElement, type ReactNode } from "react";
import { useController, useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "../../../components/buttons/Button";
import { ChoiceChips } from "../../../components/fields/ChoiceChips";
import { SwitchField } from "../../../components/fields/SwitchField";
import { AppText } from "../../../components/primitives/AppText";
import { ConfirmSheet } from "../../../components/sheets/ConfirmSheet";
import { Sheet } from "../../../components/sheets/Sheet";
import { FormTextField } from "../../../forms/FormTextField";
import { useSchemaForm } from "../../../forms/useSchemaForm";
import { useLanguage } from "../../../i18n/language";

type Props = {
  title: string;
  submitLabel: string;
  initialBlank: BlankDefinition;
  /** The names of the document's other blanks. */
  takenNames: readonly string[];
  canBeOptional: boolean;
  onSubmit: (blank: BlankDefinition) => void;
  onClose: () => void;
  /** Undefined for a blank that cannot be removed. */
  onRemove?: () => void;
  /** Shown below the buttons. */
  children?: ReactNode;
};

/** The form of one blank. Closing it with unsaved input asks first. */
export function BlankSheet({
  title,
  submitLabel,
  initialBlank,
  takenNames,
  canBeOptional,
  onSubmit,
  onClose,
  onRemove,
  children,
}: Props): ReactElement {
  const { t } = useTranslation(["editors", "common"]);
  const language = useLanguage();
  const { control, handleSubmit } = useSchemaForm(
    createBlankFormSchema(takenNames, initialBlank.role),
    toBlankFormValues({ ...initialBlank, isOptional: canBeOptional && initialBlank.isOptional }),
  );
  const { isDirty } = useFormState({ control });
  const { field: typeField } = useController({ control, name: "type" });
  const { field: optionalField } = useController({ control, name: "isOptional" });
  const [unconfirmedAction, setUnconfirmedAction] = useState<"discard" | "remove" | null>(null);

  if (unconfirmedAction === "discard") {
    return (
      <ConfirmSheet
        isDestructive
        title={t("common:leaveGuard.title")}
        message={t("common:leaveGuard.message")}
        confirmLabel={t("common:actions.discard")}
        cancelLabel={t("common:actions.keepEditing")}
        onConfirm={onClose}
        onClose={() => setUnconfirmedAction(null)}
      />
    );
  }

  if (unconfirmedAction === "remove" && onRemove) {
    return (
      <ConfirmSheet
        isDestructive
        title={t("blankSheet.removeTitle", { name: initialBlank.name })}
        message={t("blankSheet.removeMessage")}
        confirmLabel={t("common:actions.remove")}
        cancelLabel={t("common:actions.keep")}
        onConfirm={onRemove}
        onClose={() => setUnconfirmedAction(null)}
      />
    );
  }

  return (
    <Sheet title={title} onClose={() => (isDirty ? setUnconfirmedAction("discard") : onClose())}>
      <FormTextField
        control={control}
        name="name"
        label={t("blankSheet.name")}
        placeholder={t("blankSheet.namePlaceholder")}
        autoComplete="off"
        returnKeyType="done"
      />
      {initialBlank.role ? (
        <AppText variant="secondary">{t("blankSheet.leaveHint")}</AppText>
      ) : (
        <>
          <ChoiceChips
            label={t("blankSheet.type")}
            options={blankTypeSchema.options.map((type) => ({
              value: type,
              label: BLANK_TYPE_LABELS[type][language],
            }))}
            value={typeField.value}
            onChange={typeField.onChange}
          />
          {typeField.value === "choice" && (
            <FormTextField
              multiline
              control={control}
              name="options"
              label={t("blankSheet.options")}
              autoComplete="off"
            />
          )}
          <SwitchField
            label={t("blanks.optional")}
            isOn={optionalField.value}
            disabled={!canBeOptional}
            onChange={optionalField.onChange}
          >
            <View style={styles.switchTexts}>
              <AppText variant="bodyStrong">{t("blanks.optional")}</AppText>
              <AppText variant="secondary">
                {canBeOptional ? t("blankSheet.optionalHint") : t("blankSheet.inlineHint")}
              </AppText>
            </View>
          </SwitchField>
        </>
      )}
      <Button label={submitLabel} onPress={handleSubmit((blank) => onSubmit(blank))} />
      {onRemove && (
        <Button
          variant="dangerTinted"
          label={t("blankSheet.remove")}
          onPress={() => setUnconfirmedAction("remove")}
        />
      )}
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  switchTexts: { flex: 1 },
});
