import { setStringAsync } from "expo-clipboard";
import type { ReactElement } from "react";
import { Button } from "../../../components/buttons/Button";
import { showToast } from "../../../components/feedback/Toast";

type Props = { text: string };

export function CopyTextButton({ text }: Props): ReactElement {
  async function copyText(): Promise<void> {
    const wasCopied = await setStringAsync(text).catch(() => false);
    if (wasCopied) showToast("Text copied");
    else showToast("The text could not be copied.", "error");
  }

  return <Button grow compact variant="outlined" label="Copy" onPress={copyText} />;
}
