import { useNavigation } from "@react-navigation/native";
import {
  findDuplicateCondition,
  parseIcdCode,
  type Condition,
  type ConditionInput,
} from "@rubrica/clinical/conditions";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/buttons/Button";
import { AlertCard } from "../../../components/feedback/AlertCard";
import { Row } from "../../../components/primitives/Row";
import type { MainNavigation } from "../../../types/navigation";
import { PrivateBadge } from "./PrivateBadge";

type Props = { input: ConditionInput; otherConditions: Condition[] };

/** Names the patient's other condition that `input` repeats. Saving stays possible. */
export function DuplicateNotice({ input, otherConditions }: Props): ReactElement | null {
  const { t } = useTranslation("conditions");
  const navigation = useNavigation<MainNavigation>();
  const duplicate = findDuplicateCondition(
    { name: input.name, icdCode: parseIcdCode(input.icdCode) },
    otherConditions,
  );
  if (!duplicate) return null;

  return (
    <AlertCard tone="warning" title={t(`duplicate.${duplicate.status}`, { name: duplicate.name })}>
      <Row wrap>
        <Button
          grow
          compact
          variant="outlined"
          label={t("duplicate.open")}
          onPress={() =>
            navigation.navigate("ConditionForm", {
              patientId: duplicate.patientId,
              conditionId: duplicate.id,
            })
          }
        />
        {duplicate.isPrivate && <PrivateBadge />}
      </Row>
    </AlertCard>
  );
}
