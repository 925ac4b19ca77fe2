import { act, screen } from "@testing-library/react-native";
import { changeLanguage } from "i18next";
import { Text } from "react-native";
import { renderInApp } from "../../../../../../test/native/renderInApp";
import { getLanguage } from "../../../i18n/language";
import { usePreviewReview } from "./usePreviewReview";

function FirstIssueError() {
  const { reviews } = usePreviewReview("draft", async () => ["draft"]);
  return <Text>{reviews?.[0]?.issueErrors[0]}</Text>;
}

test("an open preview loads again in the new language", async () => {
  await renderInApp(<FirstIssueError />, {
    httpClient: async () => ({ data: { previews: [{ issueErrors: [getLanguage()] }] } }),
  });
  await screen.findByText("en");
  await act(() => changeLanguage("pt-BR"));
  expect(await screen.findByText("pt-BR")).toBeOnTheScreen();
});
