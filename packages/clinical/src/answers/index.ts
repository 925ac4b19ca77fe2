export * from "./answerLink";
export * from "./request";
