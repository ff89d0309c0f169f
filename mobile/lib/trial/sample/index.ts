import { createEmptyState, type TrialState } from "../state";

export function createSampleState(): TrialState {
  return createEmptyState();
}
