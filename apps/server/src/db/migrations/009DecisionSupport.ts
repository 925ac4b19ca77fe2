export const decisionSupportScript = "";
