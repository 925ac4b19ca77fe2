import type { FieldErrors } from "@rubrica/clinical/common";
import type { DocumentBody } from "@rubrica/clinical/documents";
import { listPlaceholderRanges } from "@rubrica/clinical/patientDetails";
import { listBodyValues } from "@rubrica/clinical/templates";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Button } from "../../../components/buttons/Button";
import { FieldError } from "../../../components/fields/FieldError";
import { AppText } from "../../../components/primitives/AppText";
import { Card } from "../../../components/primitives/Card";
import { HighlightedText } from "./HighlightedText";

type Props = { body: DocumentBody; errors: FieldErrors; onEdit: () => void };

export function TemplateResultCard({ body, errors, onEdit }: Props): ReactElement {
  const values = listBodyValues(body);
  const otherErrors = Object.entries(errors).filter(
    ([errorPath]) => !values.some(({ path }) => path === errorPath),
  );
  return (
    <Card
      role="region"
      aria-label="Your template"
      title="Your template"
      subtitle="Read it through: a diagnosis or a story in your own words is not recognised."
    >
      {values.length === 0 && <AppText>Nothing is left in it.</AppText>}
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
      <Button variant="tinted" icon="create-outline" label="Edit the wording" onPress={onEdit} />
    </Card>
  );
}
