import type { FieldErrors } from "@rubrica/clinical/common";
import type { DocumentBody } from "@rubrica/clinical/documents";
import { listPlaceholderRanges } from "@rubrica/clinical/patientDetails";
import { listBodyValues } from "@rubrica/clinical/templates";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../../components/buttons/Button";
import { FieldError } from "../../../components/fields/FieldError";
import { AppText } from "../../../components/primitives/AppText";
import { Card } from "../../../components/primitives/Card";
import { useLanguage } from "../../../i18n/language";
import { HighlightedText } from "./HighlightedText";

type Props = { body: DocumentBody; errors: FieldErrors; onEdit: () => void };

export function TemplateResultCard({ body, errors, onEdit }: Props): ReactElement {
  const { t } = useTranslation("templates");
  const language = useLanguage();
  const values = listBodyValues(body, language);
  const otherErrors = Object.entries(errors).filter(
    ([errorPath]) => !values.some(({ path }) => path === errorPath),
  );
  return (
    <Card
      role="region"
      aria-label={t("reviewResult.title")}
      title={t("reviewResult.title")}
      subtitle={t("reviewResult.hint")}
    >
      {values.length === 0 && <AppText>{t("reviewResult.empty")}</AppText>}
      {values.map(({ path, label, text }) => (
        <View key={path}>
          <AppText variant="secondary">{label}</AppText>
          <HighlightedText text={text} ranges={listPlaceholderRanges(text)} tone="primary" />
          <FieldError message={errors[path]} />
        </View>
      ))}
      {otherErrors.map(([path, message]) => (
        <FieldError key={path} message={message} />
      ))}
      <Button
        variant="tinted"
        icon="create-outline"
        label={t("reviewResult.edit")}
        onPress={onEdit}
      />
    </Card>
  );
}
