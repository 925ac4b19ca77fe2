import { randomUUID } from "node:crypto";
import { fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import { renderInApp } from "../../../../../../test/native/renderInApp";
import type { HttpClient } from "../../../api/httpClient";
import type { DeviceServices } from "../../../services/deviceServices";
import { SendForm } from "./SendForm";

const MESSAGE = "Your documents: https://rubrica.example/d/token";
const NOT_FOUND = { error: { status: 404, code: "not_found", message: "Not found." } };

const httpClient: HttpClient = async ({ url }) =>
  url === "/documents/link" ? { data: { message: MESSAGE, documents: [] } } : NOT_FOUND;

async function pressShareLink(shareText: DeviceServices["shareText"]) {
  await renderInApp(
    <SendForm
      isOptional
      header={null}
      documentIds={[randomUUID()]}
      patientId={randomUUID()}
      onDone={jest.fn()}
    />,
    { httpClient, services: { shareText } },
  );
  await fireEventAsync.press(screen.getByLabelText("Share link"));
}

test("the server's message goes to the share sheet", async () => {
  const shareText = jest.fn(async () => true);
  await pressShareLink(shareText);
  await screen.findByLabelText("Done");
  expect(shareText.mock.calls).toEqual([[MESSAGE]]);
});

test("a dismissed share sheet does not count as a share", async () => {
  await pressShareLink(async () => false);
  expect(await screen.findByRole("button", { name: "Share link", busy: false })).toBeEnabled();
  expect(screen.queryByLabelText("Done")).toBeNull();
});

test("a share sheet that never reports its result leaves Share link usable", async () => {
  const shareText = jest.fn(() => new Promise<boolean>(() => {}));
  await pressShareLink(shareText);
  await waitFor(() => expect(shareText).toHaveBeenCalled());
  expect(await screen.findByRole("button", { name: "Share link", busy: false })).toBeEnabled();
});

test("a share sheet that fails to open is reported", async () => {
  await pressShareLink(() => Promise.reject(new Error("No activity found")));
  expect(await screen.findByText(/could not be opened on this phone/)).toBeOnTheScreen();
});
