export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const sizes = {
  border: 1,
  stripe: 3,
  touchTarget: 44,
  input: 48,
  button: 50,
  row: 52,
  header: 56,
  tile: 40,
  iconSmall: 16,
  icon: 20,
  iconLarge: 24,
  dialogWidth: 420,
  sheetWidth: 560,
  readableWidth: 720,
  sidePaneWidth: 360,
  sidebarWidth: 220,
  collapsedSidebarWidth: 60,
  tabletBreakpoint: 768,
  shortWindowHeight: 660,
} as const;

export const opacity = { pressed: 0.6, disabled: 0.45 } as const;
