export const templatesScript = "";
