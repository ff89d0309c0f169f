export * from "./colors";
export * from "./hooks";
export * from "./metrics";
export * from "./preference";
export * from "./typography";
