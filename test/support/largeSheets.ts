import { addCalendarDays } from "@rubrica/clinical/common";
import writeXlsxFile from "write-excel-file/node";

const HEADINGS =
  "Nome;Data de nascimento;Sexo;CPF;E-mail;Celular;Responsável;Alergias;Condições;Observações";
const GIVEN_NAMES = "Ana Bruno Célia Davi Elisa Fábio Glória Heitor Íris João Karen".split(" ");
const SURNAMES = "Araújo Barros Conceição Dias Esteves Faria Gonçalves Horta Lima".split(" ");
const ALLERGY_CELLS = ["", "nega", "Dipirona", "Penicilina, látex"];
const CONDITION_CELLS = ["", "Asma", "Hipertensão, diabetes tipo 2"];

function pickItem(items: string[], index: number): string {
  return items[index % items.length]!;
}

function appendCheckDigit(digits: string): string {
  const sum = [...digits].reduce(
    (total, digit, index) => total + Number(digit) * (digits.length + 1 - index),
    0,
  );
  return digits + (((sum * 10) % 11) % 10);
}

function buildRow(index: number): string[] {
  return [
    `${pickItem(GIVEN_NAMES, index)} ${pickItem(SURNAMES, index)} ${pickItem(SURNAMES, index >> 4)}`,
    addCalendarDays("1940-01-01", index).split("-").reverse().join("/"),
    pickItem(["Feminino", "Masculino"], index),
    appendCheckDigit(appendCheckDigit(String(300_000_000 + index))),
    `paciente${index}@example.test`,
    `(11) 9${87_000_000 + index}`,
    index % 10 === 0 ? "Rita Souza" : "",
    pickItem(ALLERGY_CELLS, index),
    pickItem(CONDITION_CELLS, index),
    `Ficha ${index}. Prefere atendimento pela manhã; confirmar por telefone.`,
  ];
}

/** A header, then `rowCount` valid rows of different people, with one condition each on average. */
export function buildPracticeTable(rowCount: number): string[][] {
  return [
    HEADINGS.split(";"),
    ...Array.from({ length: rowCount }, (_value, index) => buildRow(index)),
  ];
}

/** With the 26 other columns of a practice system's export, a third of them different in each row. */
export function widenTable(table: string[][]): string[][] {
  return table.map((cells, rowIndex) => [
    ...cells,
    ...Array.from({ length: 26 }, (_value, index) => {
      if (rowIndex === 0) return `Campo ${index}`;
      return index % 3 === 0 ? `Rua ${index}, ${rowIndex}` : pickItem(SURNAMES, rowIndex + index);
    }),
  ]);
}

export const TABLE_ENCODERS = {
  CSV: async (table: string[][]): Promise<Buffer> =>
    Buffer.from(table.map((cells) => `"${cells.join('";"')}"`).join("\r\n")),
  XLSX: (table: string[][]): Promise<Buffer> => writeXlsxFile(table).toBuffer(),
};
