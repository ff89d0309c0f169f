import { create } from "zustand";

/** The search text is outside the screen's state, so a keystroke renders only the field and the tiles that change. */
export const useSearchStore = create(() => ({ searchText: "" }));

export function setSearchText(searchText: string): void {
  useSearchStore.setState({ searchText });
}
