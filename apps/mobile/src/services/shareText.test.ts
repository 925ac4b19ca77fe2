import { Share } from "react-native";
import { shareText } from "./shareText";

test("the text reaches the share sheet as its message", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: Share.sharedAction });
  expect(await shareText("Your document")).toBe(true);
  expect(share).toHaveBeenCalledWith({ message: "Your document" });
});

test("a dismissed share sheet resolves to false", async () => {
  jest.spyOn(Share, "share").mockResolvedValue({ action: Share.dismissedAction });
  expect(await shareText("Your document")).toBe(false);
});
