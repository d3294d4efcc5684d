export * from "./client";
export * from "./history";
export * from "./photos";
export * from "./scriptedStylist";
export * from "./server";
