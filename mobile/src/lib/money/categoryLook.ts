import { CATEGORY_COLORS, type Category } from '@ledger/shared';

export interface CategoryLook {
  icon: NonNullable<Category['icon']>;
  color: NonNullable<Category['color']>;
}

/** What is stored until she chooses. */
export const USUAL_LOOK = { icon: null, color: null };

export const NO_CATEGORY: CategoryLook = { icon: 'other', color: 'grey' };

const STARTING_COLORS: Record<NonNullable<Category['preset']>, CategoryLook['color']> = {
  food: 'orange',
  transport: 'blue',
  rent: 'purple',
  bills: 'brown',
  shopping: 'pink',
  health: 'red',
  education: 'blue',
  supplies: 'green',
  wages: 'purple',
  salary: 'green',
  sales: 'blue',
  services: 'purple',
  gifts: 'pink',
};

const BRIGHT = CATEGORY_COLORS.filter((color) => color !== NO_CATEGORY.color);

/** Her choice, else a starting category's own. Any other has a tag, in a colour that its id decides. */
export function lookOf({ id, preset, icon, color }: Category): CategoryLook {
  const usual = preset ? STARTING_COLORS[preset] : BRIGHT[parseInt(id.slice(-4), 16) % BRIGHT.length]!;
  return { icon: icon ?? preset ?? 'other', color: color ?? usual };
}
