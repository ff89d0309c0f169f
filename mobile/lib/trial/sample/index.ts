import { createEmptyState, type TrialState } from "../state";
import { addSampleBooks } from "./books";
import { addSampleCatalog } from "./catalog";
import { addSampleRound, addSampleShift } from "./day";

/** Returns the sample shop, dated relative to today. */
export function createSampleState(): TrialState {
  const state = createEmptyState();
  addSampleCatalog(state);
  addSampleBooks(state);
  addSampleShift(state);
  addSampleRound(state);
  return state;
}
