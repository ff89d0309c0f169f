export * from "./dateLabels";
export * from "./dates";
export * from "./numbers";
export * from "./periods";
export * from "./text";
