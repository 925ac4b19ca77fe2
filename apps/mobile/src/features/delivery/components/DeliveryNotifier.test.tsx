import type { DeliveryEvent } from "@rubrica/clinical/deliveries";
import { act } from "@testing-library/react-native";
import { Platform } from "react-native";
import { renderInApp } from "../../../../../../test/native/renderInApp";
import { buildProfessional } from "../../../../../../test/support/people";
import type { HttpRequest } from "../../../api/httpClient";
import { showToast } from "../../../components/feedback/Toast";
import { SheetsHiddenContext } from "../../../components/sheets/Sheet";
import type { PushService } from "../../../services/pushService";
import { createEventReporter } from "../eventReporter";
import { DeliveryNotifier } from "./DeliveryNotifier";

jest.mock("../../../components/feedback/Toast", () => ({ showToast: jest.fn() }));
jest.useFakeTimers();
beforeEach(() => jest.mocked(showToast).mockClear());

function buildEvent(type: DeliveryEvent["type"]): DeliveryEvent {
  return {
    id: `delivery:${type}`,
    type,
    documentId: "document",
    channel: "email",
    patientName: "Ana Teste",
  };
}

async function advanceSeconds(secondCount: number) {
  await act(() => jest.advanceTimersByTimeAsync(secondCount * 1000));
}

async function renderNotifier({
  hasPushService = true,
  isPermissionGranted = true,
  notificationsEnabled = true,
  isLocked = false,
  events = [] as DeliveryEvent[],
} = {}) {
  const handlers = new Set<(event: DeliveryEvent) => void>();
  const push: PushService = {
    register: async () => (isPermissionGranted ? "device-token" : null),
    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
  };
  const requests: HttpRequest[] = [];
  await renderInApp(
    <SheetsHiddenContext value={isLocked}>
      <DeliveryNotifier />
    </SheetsHiddenContext>,
    {
      services: { push: hasPushService ? push : null },
      professional: buildProfessional({ notificationsEnabled }),
      async httpClient(request) {
        requests.push(request);
        return { data: { events: [...events], hasQueuedDeliveries: false } };
      },
    },
  );
  await advanceSeconds(1);
  const pushEvent = (event: DeliveryEvent) =>
    act(() => handlers.forEach((handler) => handler(event)));
  return { events, requests, pushEvent };
}

test("the push token is stored through the API", async () => {
  const { requests } = await renderNotifier();
  expect(requests).toContainEqual({
    url: "/me/push-token",
    method: "PUT",
    body: { token: "device-token", platform: Platform.OS },
  });
});

test("an event that arrives by push and then by polling shows one toast", async () => {
  const { events, pushEvent } = await renderNotifier();
  pushEvent(buildEvent("viewed"));
  expect(showToast).toHaveBeenCalledWith("Ana Teste opened a document");
  events.push(buildEvent("viewed"));
  await advanceSeconds(120);
  expect(showToast).toHaveBeenCalledTimes(1);
});

test.each([{ hasPushService: false }, { isPermissionGranted: false }])(
  "toasts still arrive with %j",
  async (options) => {
    const { events } = await renderNotifier(options);
    events.push(buildEvent("delivered"));
    await advanceSeconds(21);
    expect(showToast).toHaveBeenCalledWith("E-mail to Ana Teste delivered");
  },
);

test.each([
  ["delivered", 0],
  ["viewed", 0],
  ["failed", 1],
  ["locked", 1],
] as const)("with notifications off, a %s event shows %i toasts", async (type, expectedCount) => {
  const { events } = await renderNotifier({ notificationsEnabled: false });
  events.push(buildEvent(type));
  await advanceSeconds(21);
  expect(showToast).toHaveBeenCalledTimes(expectedCount);
});

test("with notifications off, an event still refreshes the statuses", () => {
  const onNewEvents = jest.fn();
  const reporter = createEventReporter({ onNewEvents, areNotificationsEnabled: () => false });
  reporter.reportEvent(buildEvent("viewed"));
  expect(onNewEvents).toHaveBeenCalled();
});

test("a success does not replace a failure's toast", async () => {
  const { pushEvent } = await renderNotifier();
  pushEvent(buildEvent("failed"));
  pushEvent(buildEvent("delivered"));
  expect(showToast).toHaveBeenLastCalledWith(expect.stringContaining("failed"), "error");
});

test("events from before the app opened show no toast", async () => {
  await renderNotifier({ events: [buildEvent("delivered")] });
  await advanceSeconds(120);
  expect(showToast).not.toHaveBeenCalled();
});

test("a locked app shows no toast", async () => {
  const { events, pushEvent } = await renderNotifier({ isLocked: true });
  pushEvent(buildEvent("viewed"));
  events.push(buildEvent("viewed"));
  await advanceSeconds(120);
  expect(showToast).not.toHaveBeenCalled();
});

test("an idle app without push polls three times a minute", async () => {
  const { requests } = await renderNotifier({ hasPushService: false });
  await advanceSeconds(58);
  expect(requests).toHaveLength(3);
});
