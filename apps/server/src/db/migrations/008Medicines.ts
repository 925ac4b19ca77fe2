export const medicinesScript = "";
