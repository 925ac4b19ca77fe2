import { act, screen } from "@testing-library/react-native";
import { renderInApp } from "../../../../../../test/native/renderInApp";
import type { HttpClient } from "../../../api/httpClient";
import { SheetsHiddenContext } from "../../../components/sheets/Sheet";
import { WorklistTiles } from "./WorklistTiles";

const COUNTS = { drafts: 0, failedDeliveries: 0, replies: 1, awaiting: 0, renewals: 0 };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  { state: "an unlocked", isLocked: false, expected: 3 },
  { state: "a locked", isLocked: true, expected: 1 },
])("counts requested by $state app in 50 seconds: $expected", async ({ isLocked, expected }) => {
  let requestCount = 0;
  const httpClient: HttpClient = async ({ url }) => {
    if (url !== "/worklist") return { data: { items: [], nextCursor: null } };
    requestCount += 1;
    return { data: COUNTS };
  };
  await renderInApp(
    <SheetsHiddenContext value={isLocked}>
      <WorklistTiles />
    </SheetsHiddenContext>,
    { httpClient },
  );

  await act(() => jest.advanceTimersByTimeAsync(50_000));

  expect(requestCount).toBe(expected);
});

test.each([
  { replies: 99, expected: "99" },
  { replies: 100, expected: "99+" },
])("a count of $replies is shown as $expected", async ({ replies, expected }) => {
  const httpClient: HttpClient = async ({ url }) => ({
    data: url === "/worklist" ? { ...COUNTS, replies } : { items: [], nextCursor: null },
  });

  await renderInApp(<WorklistTiles />, { httpClient });

  expect(await screen.findByRole("button", { name: `New replies, ${expected}` })).toBeTruthy();
});
