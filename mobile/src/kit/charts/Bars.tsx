import Svg, { Line, Rect } from 'react-native-svg';
import { useLocale } from '#/i18n';
import { useColors, type ColorName } from '#/theme';
import { acrossOf, scaleOf } from './scale';

export interface Series {
  fill: ColorName;
  /** One for each column. */
  values: number[];
}

/** Of a column's width. */
const FILLED = 0.7;
const GAP = 0.04;
/** The smallest amount still shows. */
const LEAST_HEIGHT = 2;

/** The series side by side in each column. What is below zero hangs from the base line. */
export function Bars({ series, height }: { series: Series[]; height: number }) {
  const colors = useColors();
  const columns = series[0]?.values.length ?? 1;
  const across = acrossOf(columns, useLocale().direction);
  const all = series.flatMap(({ values }) => values);
  const down = scaleOf(all, height, 1);
  const most = Math.max(0, ...all);
  const width = FILLED / series.length;

  const rule = (value: number) => (
    <Line x1="0%" x2="100%" y1={down(value)} y2={down(value)} stroke={colors.rule} />
  );
  return (
    <Svg width="100%" height={height}>
      {rule(most)}
      {rule(most / 2)}
      {rule(0)}
      {series.flatMap(({ fill, values }, order) =>
        values.map((value, column) => {
          if (value === 0) return null;
          const start = column + (1 - FILLED + GAP) / 2 + order * width;
          const ends = [across(start), across(start + width - GAP)] as const;
          const tall = Math.max(LEAST_HEIGHT, Math.abs(down(value) - down(0)));
          return (
            <Rect
              key={`${order} ${column}`}
              x={`${Math.min(...ends)}%`}
              width={`${Math.abs(ends[1] - ends[0])}%`}
              y={value > 0 ? down(0) - tall : down(0)}
              height={tall}
              rx={2}
              fill={colors[fill]}
            />
          );
        }),
      )}
    </Svg>
  );
}
