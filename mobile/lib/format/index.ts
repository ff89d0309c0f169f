export * from "./date-labels";
export * from "./dates";
export * from "./numbers";
export * from "./periods";
export * from "./text";
