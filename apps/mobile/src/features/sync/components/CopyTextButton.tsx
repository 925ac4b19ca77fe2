import { setStringAsync } from "expo-clipboard";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/buttons/Button";
import { showToast } from "../../../components/feedback/Toast";

type Props = { text: string };

export function CopyTextButton({ text }: Props): ReactElement {
  const { t } = useTranslation("sync");

  async function copyText(): Promise<void> {
    const wasCopied = await setStringAsync(text).catch(() => false);
    if (wasCopied) showToast(t("copy.done"));
    else showToast(t("copy.failed"), "error");
  }

  return <Button grow compact variant="outlined" label={t("copy.action")} onPress={copyText} />;
}
