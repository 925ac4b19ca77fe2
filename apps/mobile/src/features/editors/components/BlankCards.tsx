import { formatLongDate, type FieldErrors } from "@rubrica/clinical/common";
import {
  getBlankLeave,
  listBlanks,
  type BlankDefinition,
} from "@rubrica/clinical/generalDocuments";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/buttons/Button";
import { FieldError } from "../../../components/fields/FieldError";
import { Card } from "../../../components/primitives/Card";
import { useLanguage } from "../../../i18n/language";
import type { BodyEditorProps } from "../../../types/bodyEditor";
import { BlankFields } from "./BlankFields";
import { BlankList } from "./BlankList";

type Props = Pick<BodyEditorProps, "body" | "errors" | "onChange">;

/** The messages of the errors whose path starts with `key`. */
function renderErrors(errors: FieldErrors, key: "blanks" | "blankValues"): ReactElement[] {
  return Object.entries(errors)
    .filter(([path]) => path.split(".")[0] === key)
    .map(([path, message]) => <FieldError key={path} message={message} />);
}

export function TemplateBlanksCard({ body, errors, onChange }: Props): ReactElement {
  const { t } = useTranslation("editors");
  const blanks = listBlanks(body);
  return (
    <Card
      title={t("blanks.listTitle")}
      subtitle={blanks.length > 0 ? t("blanks.listHint") : t("blanks.emptyHint")}
    >
      {blanks.length > 0 && <BlankList blanks={blanks} body={body} onChange={onChange} />}
      {renderErrors(errors, "blanks")}
    </Card>
  );
}

/** Fills the draft's blanks, or changes its own copy of them. Null when it has none. */
export function DraftBlanksCard({ body, errors, onChange }: Props): ReactElement | null {
  const { t } = useTranslation("editors");
  const language = useLanguage();
  const [isEditing, setIsEditing] = useState(false);
  const blanks = listBlanks(body);
  const leave = getBlankLeave(body);
  if (blanks.length === 0) return null;

  function getHint({ role, isOptional }: BlankDefinition): string | undefined {
    if (role === "leaveDays" && leave)
      return t("certificate.lastDay", { lastDay: formatLongDate(leave.lastDay, language) });
    return isOptional ? t("blanks.optional") : undefined;
  }

  return (
    <Card
      title={isEditing ? t("blanks.listTitle") : t("blanks.title")}
      subtitle={isEditing ? t("blanks.draftHint") : t("blanks.subtitle")}
    >
      {isEditing ? (
        <>
          <BlankList blanks={blanks} body={body} onChange={onChange} />
          {renderErrors(errors, "blankValues")}
        </>
      ) : (
        <BlankFields
          blanks={blanks}
          values={body.blankValues}
          errors={errors}
          getHint={getHint}
          onChange={(blankValues) => onChange({ blankValues })}
        />
      )}
      {renderErrors(errors, "blanks")}
      <Button
        compact
        variant="link"
        label={isEditing ? t("blanks.fill") : t("blanks.change")}
        onPress={() => setIsEditing(!isEditing)}
      />
    </Card>
  );
}
