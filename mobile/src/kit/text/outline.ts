import type { IconNode } from 'lucide-react-native';

type Attributes = Record<string, string>;

const NUMBER = String.raw`-?(?:\d*\.\d+|\d+)`;
/** A path's first move is from the origin, and numbers straight after it draw a line. */
const RELATIVE_START = new RegExp(String.raw`^m(${NUMBER} ?${NUMBER}) ?([-.\d])?`);

const circle = (cx: number, cy: number, r: number) =>
  `M${cx - r} ${cy}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0z`;

function box(x: number, y: number, width: number, height: number, r: number): string {
  const corner = (dx: number, dy: number) => (r ? `a${r} ${r} 0 0 1 ${dx * r} ${dy * r}` : '');
  const [across, down] = [width - 2 * r, height - 2 * r];
  return `M${x + r} ${y}h${across}${corner(1, 1)}v${down}${corner(-1, 1)}h${-across}${corner(-1, -1)}v${-down}${corner(1, -1)}z`;
}

function pathOf(shape: string, given: Attributes): string {
  const at = (name: string) => Number(given[name] ?? 0);
  switch (shape) {
    case 'path':
      return given.d!.replace(RELATIVE_START, (_all, to, next) => `M${to}${next ? `l${next}` : ''}`);
    case 'line':
      return `M${at('x1')} ${at('y1')}L${at('x2')} ${at('y2')}`;
    case 'polyline':
      return `M${given.points}`;
    case 'circle':
      // Only tiny ones are filled, and a dot of the pen does that.
      return circle(at('cx'), at('cy'), at('r')) + (given.fill ? `M${at('cx')} ${at('cy')}h.01` : '');
    case 'rect':
      return box(at('x'), at('y'), at('width'), at('height'), at('rx'));
    default:
      throw new Error(`An icon has a ${shape}, which cannot be joined yet.`);
  }
}

const outlines = new Map<IconNode, string>();

/** An icon's shapes as one path. On a phone each shape would be a view of its own, and every row has an icon. */
export function outlineOf(icon: IconNode): string {
  if (!outlines.has(icon)) outlines.set(icon, icon.map(([shape, given]) => pathOf(shape, given)).join(''));
  return outlines.get(icon)!;
}
