import { palettes } from './colors';

/** An A4 sheet and its parts, in CSS pixels. Reports are laid out by these figures and drawn by the styles below. */
export const paper = {
  width: 794,
  /** A little under A4's 1123, so that rounding never spills onto a blank sheet. */
  height: 1110,
  margin: 48,
  gap: 20,
  headerRule: 3,
  cell: { across: 8, down: 4, rule: 1 },
  /** Around a preview's sheets. */
  surround: 16,
} as const;

/** A receipt is as wide as a phone, and one sheet as long as it needs to be. */
export const slip = { width: 360, margin: 20, gap: 12 } as const;

export interface SheetSize {
  width: number;
  height: number;
}

export const paperType = {
  balance: { size: 28, bold: true },
  title: { size: 20, bold: true },
  strong: { size: 14, bold: true },
  body: { size: 14, bold: false },
  label: { size: 13, bold: true },
  caption: { size: 13, bold: false },
} as const;
export type PaperVariant = keyof typeof paperType;
export type PaperTone = 'gain' | 'loss';

export const lineHeightOf = (variant: PaperVariant, leading: number): number =>
  Math.ceil(paperType[variant].size * leading);

// Paper is white in either theme.
const { canvas, panel, well, rule, ink, inkSoft, actionFill, gainInk, lossInk } = palettes.light;
const { width, height, margin, gap, headerRule, cell, surround } = paper;

/** Each sheet keeps its own margins: Android reads `@page` margins and iOS a print option, but both obey padding. */
export function paperStyles(leading: number): string {
  const variants = (Object.keys(paperType) as PaperVariant[]).map((variant) => {
    const { size, bold } = paperType[variant];
    const font = `font-size:calc(${size}px * var(--fit,1));font-weight:${bold ? 700 : 400}`;
    return `${variant === 'body' ? 'p' : `.${variant}`}{${font};line-height:${lineHeightOf(variant, leading)}px}`;
  });
  return `
@page{size:A4;margin:0}
*{box-sizing:border-box;margin:0;padding:0}
html{color:${ink};font-variant-numeric:tabular-nums;overflow-wrap:anywhere;-webkit-text-size-adjust:none;
  -webkit-print-color-adjust:exact;print-color-adjust:exact}
html:lang(ko){word-break:keep-all}
${variants.join('\n')}
.caption,.label{color:${inkSoft}}
.gain{color:${gainInk}}
.loss{color:${lossInk}}
section{position:relative;width:${width}px;min-height:${height}px;padding:${margin}px;background:${panel}}
section+section{page-break-before:always}
header,aside{display:flex;gap:${gap}px;margin-bottom:${gap}px}
header>*,aside>*{flex:1;min-width:0}
header{padding-bottom:${gap}px;border-bottom:${headerRule}px solid ${actionFill}}
aside{align-items:center;padding:${gap}px;border-radius:12px;background:${canvas};outline:1px solid ${rule}}
.pair,footer{display:flex;justify-content:space-between;gap:${gap}px}
.pair>:last-child,.fixed{white-space:nowrap}
table{width:100%;border-spacing:0;table-layout:fixed}
tr{page-break-inside:avoid}
th,td{padding:${cell.down}px ${cell.across}px;border-bottom:${cell.rule}px solid ${rule};text-align:start;vertical-align:top}
th{border-color:${ink};vertical-align:bottom}
.fixed{--fit:var(--figures)}
.end{text-align:end}
th.end,td.end{text-align:right}
.total td{background:${well}}
.continued td{border-color:transparent}
.none td{text-align:center}
footer{position:absolute;left:${margin}px;right:${margin}px;bottom:${gap}px}
@media screen{
  body{padding:${surround}px}
  section{margin-bottom:${surround}px;outline:2px solid ${rule}}
}`;
}

/** Follows `paperStyles`. */
export const slipStyles = (size: SheetSize): string => `
@page{size:${size.width}px ${size.height}px}
section{width:${size.width}px;min-height:0;padding:${slip.margin}px}
section>div+div{margin-top:${slip.gap}px;padding-top:${slip.gap - 1}px;border-top:1px dashed ${inkSoft}}
section>div:first-child,section>div:last-child{text-align:center}`;
