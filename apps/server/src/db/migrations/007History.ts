export const historyScript = "";
