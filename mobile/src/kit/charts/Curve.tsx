import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Polygon } from 'react-native-svg';
import { useLocale } from '#/i18n';
import { tint, useColors } from '#/theme';
import { acrossOf, scaleOf } from './scale';

const DOT = 4;

/** A line through one value for each column, shaded down or up to zero. */
export function Curve({ values, height }: { values: number[]; height: number }) {
  const colors = useColors();
  const across = acrossOf(values.length, useLocale().direction);
  const down = scaleOf(values, height, DOT);
  const points = values.map((value, column) => ({ x: across(column + 0.5), y: down(value) }));
  const zero = down(0);
  const shade = [{ x: across(0.5), y: zero }, ...points, { x: across(values.length - 0.5), y: zero }];

  return (
    <View>
      {/* A polygon takes no percentages, so the shade is stretched by itself: that would squash the dots. */}
      <View style={StyleSheet.absoluteFill}>
        <Svg width="100%" height={height} viewBox={`0 0 100 ${height}`} preserveAspectRatio="none">
          <Polygon points={shade.map(({ x, y }) => `${x},${y}`).join(' ')} fill={tint(colors.actionFill)} />
        </Svg>
      </View>
      <Svg width="100%" height={height}>
        <Line x1="0%" x2="100%" y1={zero} y2={zero} stroke={colors.rule} />
        {points.map(({ x, y }, column) => {
          const next = points[column + 1];
          return (
            <Fragment key={column}>
              {next && (
                <Line
                  x1={`${x}%`}
                  y1={y}
                  x2={`${next.x}%`}
                  y2={next.y}
                  stroke={colors.actionInk}
                  strokeWidth={2}
                />
              )}
              <Circle cx={`${x}%`} cy={y} r={next ? DOT / 2 : DOT} fill={colors.actionInk} />
            </Fragment>
          );
        })}
      </Svg>
    </View>
  );
}
