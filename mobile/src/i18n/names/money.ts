import type { Category } from '@ledger/shared';
import type { Locale } from '#/i18n/locale';
import type { MessageKey } from '#/i18n/messages';

const PRESET_NAMES: Record<NonNullable<Category['preset']>, MessageKey> = {
  food: 'preset.food',
  transport: 'preset.transport',
  rent: 'preset.rent',
  bills: 'preset.bills',
  shopping: 'preset.shopping',
  health: 'preset.health',
  education: 'preset.education',
  supplies: 'preset.supplies',
  wages: 'preset.wages',
  salary: 'preset.salary',
  sales: 'preset.sales',
  services: 'preset.services',
  gifts: 'preset.gifts',
};

export const PICTURE_NAMES: Record<NonNullable<Category['icon']>, MessageKey> = {
  ...PRESET_NAMES,
  groceries: 'picture.groceries',
  tea: 'picture.tea',
  fuel: 'picture.fuel',
  phone: 'picture.phone',
  clothes: 'picture.clothes',
  children: 'picture.children',
  farm: 'picture.farm',
  charity: 'picture.charity',
  travel: 'picture.travel',
  fun: 'picture.fun',
  other: 'picture.other',
};

export const COLOR_NAMES: Record<NonNullable<Category['color']>, MessageKey> = {
  red: 'color.red',
  orange: 'color.orange',
  brown: 'color.brown',
  green: 'color.green',
  blue: 'color.blue',
  purple: 'color.purple',
  pink: 'color.pink',
  grey: 'color.grey',
};

/** A category's name as the user sees it. */
export function categoryName({ t }: Locale, category: Pick<Category, 'name' | 'preset'> | undefined): string {
  if (!category) return t('category.none');
  return category.name === category.preset ? t(PRESET_NAMES[category.preset]) : category.name;
}
