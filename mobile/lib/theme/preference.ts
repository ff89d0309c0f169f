import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

export type ThemePreference = "system" | "light" | "dark";

interface AppearanceState {
  themePreference: ThemePreference;
  isSidebarCollapsed: boolean;
  setThemePreference: (themePreference: ThemePreference) => void;
  toggleSidebar: () => void;
}

/** Appearance settings of this device, shared by all its users. */
export const useAppearanceStore = create<AppearanceState>()(
  persist(
    (set) => ({
      themePreference: "system",
      isSidebarCollapsed: false,
      setThemePreference: (themePreference) => set({ themePreference }),
      toggleSidebar: () => set((state) => ({ isSidebarCollapsed: !state.isSidebarCollapsed })),
    }),
    { name: "appearance", storage: createJSONStorage(() => AsyncStorage) },
  ),
);
