import type { IconName } from "../base/Icon";

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
  /** A short code on a tile before the label, such as "1.1". It is searchable. */
  code?: string;
  /** Consecutive options with the same group share a heading. */
  group?: string;
}
