const TICK_ID_PATTERN = /^(.+)#\d+(?:\.\d+)?$/;
const CHECKSUM_MODULUS = 2 ** 31 - 1;

export function computeChecksum(text: string): string {
  let checksum = 0;
  for (const character of text)
    checksum = (checksum * 31 + character.charCodeAt(0)) % CHECKSUM_MODULUS;
  return String(checksum);
}

/** "losartan#1204552". It is in NFC, as stored text is. */
export function createTickId(ingredientKey: string, regimenKey: string): string {
  return `${ingredientKey.normalize("NFC")}#${computeChecksum(regimenKey)}`;
}

/** The part of a tick id that all doses of a medicine share. Undefined for any other text. */
function findMedicineKey(tick: string): string | undefined {
  return TICK_ID_PATTERN.exec(tick)?.[1];
}

export function isSameMedicine(tickId: string, otherTick: string): boolean {
  return findMedicineKey(tickId) === findMedicineKey(otherTick);
}

/** `tickId` with a checksum in place of its ingredients, so that a letter never names an unticked one. */
export function maskTickId(tickId: string): string {
  const separatorIndex = tickId.lastIndexOf("#");
  return computeChecksum(tickId.slice(0, separatorIndex)) + tickId.slice(separatorIndex);
}

/** The ingredients of a tick id. A tick that is a printed line is returned whole. */
export function describeTick(tick: string): string {
  return (
    findMedicineKey(tick)
      ?.replace(/^name:/, "")
      .replaceAll("+", " + ") ?? tick
  );
}
