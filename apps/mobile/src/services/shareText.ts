import { Share } from "react-native";

/** Only iOS reports a dismissal. Android resolves to `sharedAction` as its chooser opens. */
export async function shareText(message: string): Promise<boolean> {
  const { action } = await Share.share({ message });
  return action === Share.sharedAction;
}
