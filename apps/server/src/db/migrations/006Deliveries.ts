export const deliveriesScript = "";
