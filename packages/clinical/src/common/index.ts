export * from "./calendarDates";
export * from "./contacts";
export * from "./dateFormatting";
export * from "./http";
export * from "./language";
export * from "./limits";
export * from "./teeth";
export * from "./text";
