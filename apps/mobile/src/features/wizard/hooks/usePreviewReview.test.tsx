import { DEFAULT_CONDITION_FIELDS } from "@rubrica/clinical/conditions";
import { act, screen } from "@testing-library/react-native";
import { changeLanguage } from "i18next";
import { Text } from "react-native";
import { renderInApp } from "../../../../../../test/native/renderInApp";
import { getLanguage } from "../../../i18n/language";
import { createItem } from "../../../store/outboxItems";
import { putItem, removeItem } from "../../../store/outboxSlice";
import { usePreviewReview } from "./usePreviewReview";

function FirstIssueError({ uploadDrafts = async () => ["draft"] }) {
  const { reviews } = usePreviewReview("draft", uploadDrafts);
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

test("a preview that a refused upload stopped loads once that item is discarded", async () => {
  const rejection = { status: 422, code: "invalid", message: "Refused", language: "en" } as const;
  const content = { patientId: "patient", patientName: "Ana", fields: DEFAULT_CONDITION_FIELDS };
  const uploadDrafts = jest.fn().mockRejectedValue(rejection);
  const { store } = await renderInApp(<FirstIssueError uploadDrafts={uploadDrafts} />, {
    httpClient: async () => ({ data: { previews: [{ issueErrors: ["Loaded"] }] } }),
  });
  const item = { ...createItem("condition", "condition", content), rejection };
  await act(async () => store.dispatch(putItem(item)));

  uploadDrafts.mockResolvedValue(["draft"]);
  await act(async () => store.dispatch(removeItem(item.id)));

  expect(await screen.findByText("Loaded")).toBeOnTheScreen();
});
