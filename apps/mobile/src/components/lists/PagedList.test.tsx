import { FlashList } from "@shopify/flash-list";
import { act, screen } from "@testing-library/react-native";
import { Text } from "react-native";
import { renderInApp } from "../../../../../test/native/renderInApp";
import { PagedList } from "./PagedList";
import { useIsRowVisible } from "./VisibilityTrackingList";

jest.mock("@shopify/flash-list", () => ({
  FlashList: jest.fn(({ data, renderItem }) => renderItem({ item: data[0] })),
}));

const QUERY = { isFetching: false, hasNextPage: false, fetchNextPage() {}, refetch() {} };
const ITEM = { id: "first" };

function VisibilityText({ id }: { id: string }) {
  return <Text>{useIsRowVisible(id) ? "visible" : "hidden"}</Text>;
}

function renderList() {
  return renderInApp(
    <PagedList
      query={QUERY}
      subject="rows"
      emptyState={<Text />}
      data={[ITEM]}
      renderItem={({ item }) => <VisibilityText id={item.id} />}
    />,
  );
}

function scrollRowIntoView() {
  const tokens = [{ item: ITEM, key: ITEM.id, index: 0, isViewable: true, timestamp: 0 }];
  const [listProps] = jest.mocked(FlashList).mock.lastCall ?? [];
  act(() => listProps?.onViewableItemsChanged?.({ viewableItems: tokens, changed: tokens }));
}

test("a row is visible only once it has scrolled into view", async () => {
  await renderList();
  expect(screen.getByText("hidden")).toBeOnTheScreen();
  scrollRowIntoView();
  expect(screen.getByText("visible")).toBeOnTheScreen();
});

test("scrolling does not render the list again", async () => {
  await renderList();
  const renderCount = jest.mocked(FlashList).mock.calls.length;
  scrollRowIntoView();
  expect(FlashList).toHaveBeenCalledTimes(renderCount);
});
