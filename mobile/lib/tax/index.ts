export * from "./arithmetic";
export * from "./code-tables.generated";
export * from "./credits";
export * from "./document-types";
export * from "./line-defaults";
export * from "./provider-errors";
export * from "./tax-ids";
export * from "./totals";
export type * from "./types";
