import type { Language } from "@rubrica/clinical/common";
import { generalContentSchema } from "@rubrica/clinical/generalDocuments";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { renderInApp } from "../../../../../../test/native/renderInApp";
import { createSignaturePath, MAX_POINT_COUNT, type Point } from "../signaturePath";
import { SignatureSheet } from "./SignatureSheet";

async function renderSheet(language: Language = "en") {
  const onSign = jest.fn();
  const signers = [{ name: "Ana Teste", role: "Patient", path: null }];
  await renderInApp(
    <SignatureSheet
      printout={{
        language,
        title: "Informed consent",
        blocks: [{ type: "signatures", title: null, signers }],
      }}
      onSign={onSign}
      onClose={jest.fn()}
    />,
  );
  return onSign;
}

async function drawLine(start: Point, end: Point) {
  await act(async () =>
    fireGestureHandler(getByGestureTestId("signature-pad"), [
      { ...start, state: State.BEGAN },
      { ...start, state: State.ACTIVE },
      { ...end, state: State.ACTIVE },
      { ...end, state: State.END },
    ]),
  );
}

function getAcceptButton() {
  return screen.getByRole("button", { name: "Accept signature" });
}

test("a drawn stroke is scaled and centered in the view box", async () => {
  const onSign = await renderSheet();
  await drawLine({ x: 20, y: 30 }, { x: 110, y: 120 });
  fireEvent.press(getAcceptButton());
  expect(onSign).toHaveBeenCalledWith("M210,10L210,10L390,190");
});

test("a stray touch cannot be accepted as a signature", async () => {
  await renderSheet();
  await drawLine({ x: 20, y: 30 }, { x: 24, y: 33 });
  expect(getAcceptButton()).toBeDisabled();
});

test("a Portuguese consent's sheet has Portuguese controls", async () => {
  await renderSheet("pt-BR");
  expect(screen.getByText("Assinatura de Ana Teste")).toBeOnTheScreen();
  expect(
    screen.getAllByRole("button", { name: /^(Fechar|Limpar|Confirmar assinatura)$/ }),
  ).toHaveLength(3);
});

test("Clear removes the signature", async () => {
  await renderSheet();
  await drawLine({ x: 20, y: 30 }, { x: 110, y: 120 });
  fireEvent.press(screen.getByRole("button", { name: "Clear" }));
  expect(getAcceptButton()).toBeDisabled();
});

test("the longest signature is a path that the API accepts", () => {
  const stroke = Array.from({ length: MAX_POINT_COUNT }, (_value, index) => ({
    x: index % 300,
    y: 50,
  }));
  const { data } = generalContentSchema.shape.patientSignature.safeParse(
    createSignaturePath([stroke]),
  );
  expect(data).toMatch(/^M10,100L/);
});
