import { useState } from 'react';
import { CategoryDisc } from '#/components/money/CategoryDisc';
import type { Categories } from '#/hooks/money/useCategories';
import { Chips } from '#/kit/controls/Chip';
import { Touch } from '#/kit/controls/Touch';
import type { FieldProps } from '#/kit/forms/form';
import { Line } from '#/kit/layout/Layout';
import { Text } from '#/kit/text/Text';
import { radius, size, space, themedStyles, useColors } from '#/theme';

interface Props extends FieldProps<string | null> {
  categories: Categories;
  ids: string[];
}

/** Categories as pictures on a line that slides. A second tap takes the choice back. */
export function CategoryStrip({ categories, ids, value, onChange }: Props) {
  const styles = useStyles();
  const colors = useColors();
  // One that was chosen elsewhere comes first, to be in sight. One that is tapped stays under the thumb.
  const [{ seen, first }, setPlace] = useState({ seen: value, first: value });
  if (value !== seen) setPlace({ seen: value, first: value });

  function choose(id: string | null) {
    setPlace({ seen: id, first });
    onChange(id);
  }

  return (
    <Chips scroll restartOn={String(first)}>
      <Line gap="none">
        {[...new Set(first ? [first, ...ids] : ids)].map((id) => {
          const [name, look, chosen] = [categories.nameOf(id), categories.lookOf(id), id === value];
          return (
            <Touch
              key={id}
              role="checkbox"
              aria-checked={chosen}
              label={name}
              onPress={() => choose(chosen ? null : id)}
              style={[styles.tile, chosen && { borderColor: colors[look.color] }]}
            >
              <CategoryDisc {...look} chosen={chosen} />
              <Text variant="caption">{name}</Text>
            </Touch>
          );
        })}
      </Line>
    </Chips>
  );
}

const useStyles = themedStyles(() => ({
  tile: {
    alignSelf: 'stretch',
    alignItems: 'center',
    minWidth: size.row,
    paddingTop: space.xs,
    paddingHorizontal: space.xs,
    borderRadius: radius.button,
    borderWidth: 2,
    borderColor: 'transparent',
  },
}));
