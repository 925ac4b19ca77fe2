import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import { Button } from "../../../components/buttons/Button";
import { AlertCard } from "../../../components/feedback/AlertCard";
import type { PickingProblem } from "../pickAttachments";

export function PickingProblemCard({ problem }: { problem: PickingProblem }): ReactElement {
  const { t } = useTranslation("attachments");
  const { type } = problem;
  const message =
    type === "tooLarge" ? t("tooLarge.message", { name: problem.name }) : t(`${type}.message`);
  return (
    <AlertCard tone="warning" title={t(`${type}.title`)} message={message}>
      {type === "cameraDenied" && (
        <Button
          compact
          variant="outlined"
          label={t("cameraDenied.openSettings")}
          onPress={() => void Linking.openSettings()}
        />
      )}
    </AlertCard>
  );
}
