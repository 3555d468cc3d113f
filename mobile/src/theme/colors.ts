const light = {
  canvas: '#fbfaf7',
  panel: '#ffffff',
  well: '#f0f1f3',
  rule: '#e5e7ea',
  ink: '#23262d',
  inkSoft: '#696d75',
  actionFill: '#f5a623',
  onAction: '#241a06',
  actionInk: '#986107',
  gainFill: '#1fb393',
  gainInk: '#157863',
  lossFill: '#db4f3f',
  lossInk: '#bf3424',
  /** Lettering on a gainInk or lossInk ground. */
  onMoney: '#ffffff',
  scrim: '#00000080',
  tabBar: '#0b0d10',
  tabRule: '#1e242b',
  tabInk: '#9aa3ad',
  /** The colours of categories. Each keeps a contrast of 3 with its own tint. */
  red: '#c9372c',
  orange: '#c25e00',
  brown: '#8a5a2b',
  green: '#22803a',
  blue: '#1d6fd1',
  purple: '#7a4fd0',
  pink: '#c2368a',
  grey: '#696d75',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  ...light,
  canvas: '#0b0d10',
  panel: '#101317',
  well: '#161a1f',
  rule: '#1e242b',
  ink: '#e8eaed',
  inkSoft: '#9aa3ad',
  actionInk: '#f5a623',
  gainFill: '#4fc8a6',
  gainInk: '#4fc8a6',
  lossFill: '#e5624b',
  lossInk: '#e5624b',
  onMoney: '#241a06',
  red: '#f5776b',
  orange: '#fb9a3f',
  brown: '#cfa577',
  green: '#5fcb79',
  blue: '#63a9f7',
  purple: '#b092f5',
  pink: '#f280c1',
  grey: '#9aa3ad',
};

export const palettes = { light, dark };
export type Scheme = keyof typeof palettes;

/** A colour at 13%, the ground of discs and badges. */
export const tint = (color: string): string => `${color}21`;
