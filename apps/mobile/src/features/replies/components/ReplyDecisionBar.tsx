import type { Reply } from "@rubrica/clinical/replies";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/buttons/Button";
import { RequestErrorCard } from "../../../components/feedback/RequestErrorCard";
import { useIsLargeTextLayout } from "../../../components/layout/useIsLargeTextLayout";
import { Row } from "../../../components/primitives/Row";
import { useReplyActions } from "../hooks/useReplyActions";

type Props = { reply: Reply; onDismissed: () => void };

/** For a reply that is not in the history. */
export function ReplyDecisionBar({ reply, onDismissed }: Props): ReactElement {
  const { t } = useTranslation("replies");
  const isLargeText = useIsLargeTextLayout();
  const { runAction, lastAction, isRunning, error } = useReplyActions(reply);
  const secondAction = reply.status === "new" ? "dismiss" : "restore";

  async function runSecondAction(): Promise<void> {
    const isDone = await runAction(secondAction);
    if (isDone && secondAction === "dismiss") onDismissed();
  }

  function retryAction(): void {
    void (lastAction === "accept" ? runAction("accept") : runSecondAction());
  }

  return (
    <>
      <RequestErrorCard error={error} onRetry={retryAction} />
      <Row wrap={isLargeText}>
        <Button
          grow
          variant="outlined"
          label={t(`actions.${secondAction}`)}
          disabled={isRunning}
          isLoading={isRunning && lastAction !== "accept"}
          onPress={() => void runSecondAction()}
        />
        <Button
          grow
          icon="checkmark"
          label={t("actions.accept")}
          disabled={isRunning}
          isLoading={isRunning && lastAction === "accept"}
          onPress={() => void runAction("accept")}
        />
      </Row>
    </>
  );
}
