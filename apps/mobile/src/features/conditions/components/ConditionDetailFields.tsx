import type { FieldErrors } from "@rubrica/clinical/common";
import {
  conditionFieldsSchema,
  formatLongPartialDate,
  isPrivateInput,
  parseIcdCode,
  parsePartialDate,
  type ConditionInput,
} from "@rubrica/clinical/conditions";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ChoiceChips } from "../../../components/fields/ChoiceChips";
import { SwitchField } from "../../../components/fields/SwitchField";
import { TextField } from "../../../components/fields/TextField";
import { AppText } from "../../../components/primitives/AppText";
import { Row } from "../../../components/primitives/Row";
import { useLanguage } from "../../../i18n/language";

type Props = {
  value: ConditionInput;
  errors: FieldErrors;
  onChange: (changes: Partial<ConditionInput>) => void;
};

/** The code, date, kind and privacy. The hints show how the code and the date were read. */
export function ConditionDetailFields({ value, errors, onChange }: Props): ReactElement {
  const { t } = useTranslation("conditions");
  const language = useLanguage();
  const parsedCode = parseIcdCode(value.icdCode);
  const parsedDate = parsePartialDate(value.since);
  const dateText = parsedDate && formatLongPartialDate(parsedDate, language);
  const isPrivate = isPrivateInput(value);
  const isPrivacySuggested = isPrivate && value.isPrivate === null;

  return (
    <>
      <Row alignTop>
        <TextField
          grow
          label={t("fields.icdCode")}
          placeholder={t("fields.optional")}
          hint={parsedCode && parsedCode !== value.icdCode ? parsedCode : undefined}
          autoCapitalize="characters"
          autoCorrect={false}
          enterKeyHint="done"
          value={value.icdCode}
          error={errors.icdCode}
          onChangeText={(icdCode) => onChange({ icdCode })}
        />
        <TextField
          grow
          label={t(`since.${value.kind}`)}
          placeholder={t("fields.sincePlaceholder")}
          hint={dateText && dateText !== value.since ? dateText : undefined}
          keyboardType="numbers-and-punctuation"
          autoCorrect={false}
          enterKeyHint="done"
          value={value.since}
          error={errors.since}
          onChangeText={(since) => onChange({ since })}
        />
      </Row>
      <ChoiceChips
        label={t("fields.kind")}
        options={conditionFieldsSchema.shape.kind.options.map((kind) => ({
          value: kind,
          label: t(`kind.${kind}`),
        }))}
        value={value.kind}
        onChange={(kind) => onChange({ kind })}
      />
      <SwitchField
        label={t("fields.private")}
        isOn={isPrivate}
        onChange={(isOn) => onChange({ isPrivate: isOn })}
      >
        <View style={styles.privacyTexts}>
          <AppText variant="bodyStrong">{t("fields.private")}</AppText>
          <AppText variant="secondary">
            {isPrivacySuggested ? t("fields.privateSuggested") : t("fields.privateHint")}
          </AppText>
        </View>
      </SwitchField>
    </>
  );
}

const styles = StyleSheet.create({
  privacyTexts: { flex: 1 },
});
