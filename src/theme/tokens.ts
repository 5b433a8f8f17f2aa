export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radius = { small: 6, control: 12, card: 16, sheet: 24, full: 999 } as const;

export const size = {
  button: 52,
  touchTarget: 48,
  chip: 36,
  floatingButton: 56,
  tabBar: 58,
} as const;

export const ANIMATION_DURATION_MS = 200;
