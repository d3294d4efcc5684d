export * from "./client";
export * from "./photos";
export * from "./scriptedStylist";
export * from "./server";
