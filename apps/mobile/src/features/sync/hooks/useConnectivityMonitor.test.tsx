import { act } from "@testing-library/react-native";
import { addNetworkStateListener } from "expo-network";
import { renderInApp } from "../../../../../../test/native/renderInApp";
import { UNREACHABLE } from "../../../../../../test/support/appFakes";
import { BackgroundSync } from "../components/BackgroundSync";

jest.mock("expo-network", () => ({ addNetworkStateListener: jest.fn(() => ({ remove() {} })) }));
jest.useFakeTimers();

test.each([
  { isConnected: true, response: UNREACHABLE, isOffline: true },
  { isConnected: false, response: { data: {} }, isOffline: false },
])(
  "after a network change, the API's response decides that offline is $isOffline",
  async ({ isConnected, response, isOffline }) => {
    const httpClient = jest.fn(async () => response);
    const { store } = await renderInApp(<BackgroundSync />, { httpClient });
    const [reportNetworkState] = jest.mocked(addNetworkStateListener).mock.lastCall!;
    httpClient.mockClear();

    await act(async () => reportNetworkState({ isConnected }));

    expect(httpClient.mock.calls).toMatchObject([[{ url: "/health" }, expect.anything()]]);
    expect(store.getState().connectivity.isOffline).toBe(isOffline);
  },
);
