import { textScale } from '#/platform/host';

/** Past this text size, what is fixed to a form's top and foot would leave no room for its fields. */
export const isTextLarge = (): boolean => textScale() > 1.3;
