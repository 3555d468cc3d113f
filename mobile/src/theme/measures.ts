export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { badge: 6, field: 8, button: 10, card: 12, dialog: 14, chip: 16, round: 999 } as const;
export const size = {
  /** The least that a thumb can hit. */
  target: 48,
  row: 56,
  disc: 32,
  icon: 18,
  tabIcon: 22,
  tabBar: 60,
  bar: 6,
  /** A window this high has room to spare. */
  tall: 720,
  /** On a tablet or in a wide browser the app keeps a phone's proportions. */
  page: 640,
} as const;

export const typeScale = {
  amount: { size: 36, weight: 800 },
  balance: { size: 30, weight: 800 },
  title: { size: 28, weight: 800 },
  heading: { size: 17, weight: 700 },
  button: { size: 15, weight: 700 },
  body: { size: 15, weight: 500 },
  label: { size: 13, weight: 600 },
  caption: { size: 12, weight: 400 },
  tab: { size: 11, weight: 600 },
  /** A figure in a calendar's day or beneath a chart's bar. */
  mark: { size: 11, weight: 600 },
} as const;
export type TextVariant = keyof typeof typeScale;
