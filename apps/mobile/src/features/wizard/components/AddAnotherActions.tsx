import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/buttons/Button";
import { useIsNarrowLayout } from "../../../components/layout/useIsNarrowLayout";
import { Row } from "../../../components/primitives/Row";

type Props = {
  submitLabel: string;
  isSubmitting?: boolean;
  onSubmit: () => void;
  /** Undefined leaves only the main action. */
  onAddAnother: (() => void) | undefined;
};

/** A footer's row: "Add another document" beside the form's main action. */
export function AddAnotherActions({
  submitLabel,
  isSubmitting,
  onSubmit,
  onAddAnother,
}: Props): ReactElement {
  const { t } = useTranslation("wizard");
  const isCompact = useIsNarrowLayout() && onAddAnother !== undefined;
  return (
    <Row>
      {onAddAnother && (
        <Button
          grow
          compact={isCompact}
          variant="tinted"
          label={t("addAnother.label")}
          accessibleName={t("addAnother.name")}
          disabled={isSubmitting}
          onPress={onAddAnother}
        />
      )}
      <Button
        grow
        compact={isCompact}
        label={submitLabel}
        isLoading={isSubmitting}
        onPress={onSubmit}
      />
    </Row>
  );
}
