import { Disc } from '#/kit/layout/Row';
import type { CategoryLook } from '#/lib/money/categoryLook';

/** A category's picture in its colour. The look comes from `useCategories().lookOf(id)`. */
export const CategoryDisc = ({ icon, color, chosen }: CategoryLook & { chosen?: boolean }) => (
  <Disc icon={icon} tone={color} solid={chosen} />
);
