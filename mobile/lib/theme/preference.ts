import AsyncStorage from "@react-native-async-storage/async-storage";
import { Appearance } from "react-native";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

export type ThemePreference = "system" | "light" | "dark";

interface AppearanceState {
  systemScheme: ReturnType<typeof Appearance.getColorScheme>;
  themePreference: ThemePreference;
  isSidebarCollapsed: boolean;
  setThemePreference: (themePreference: ThemePreference) => void;
  toggleSidebar: () => void;
}

/** Appearance settings of this device, shared by all its users. */
export const useAppearanceStore = create<AppearanceState>()(
  persist(
    (set) => ({
      systemScheme: Appearance.getColorScheme(),
      themePreference: "system",
      isSidebarCollapsed: false,
      setThemePreference: (themePreference) => set({ themePreference }),
      toggleSidebar: () => set((state) => ({ isSidebarCollapsed: !state.isSidebarCollapsed })),
    }),
    {
      name: "appearance",
      storage: createJSONStorage(() => AsyncStorage),
      partialize: ({ themePreference, isSidebarCollapsed }) => ({ themePreference, isSidebarCollapsed }),
    },
  ),
);

// One subscription serves every themed component, so all of them change scheme in the same render.
Appearance.addChangeListener(({ colorScheme }) => useAppearanceStore.setState({ systemScheme: colorScheme }));
