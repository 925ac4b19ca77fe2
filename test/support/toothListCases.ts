/** Texts of a site or a tooth blank, each with the teeth that it names. */
export const TOOTH_LIST_CASES: [text: string, teeth: string[] | undefined][] = [
  ["36", ["36"]],
  ["37,36", ["36", "37"]],
  ["Tooth #36.", ["36"]],
  ["DENTES 75 e 36", ["36", "75"]],
  ["Elemento:\u00a011/21", ["11", "21"]],
  ["Tooth 36, distal root", ["36"]],
  ["Região do dente 38 (incluso)", ["38"]],
  ["Acidente 15 dias antes", undefined],
  ["Tooth 36.5", undefined],
  ["36.5", undefined],
  ["36,5", undefined],
  ["19", undefined],
  ["11-13", undefined],
  ["Tooth 36, 12 mm", undefined],
  ["Left forearm, 15 cm", undefined],
  ["", undefined],
];
