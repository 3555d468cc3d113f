import type { ComponentType } from 'react';
import type { Routes, ScreenProps } from '#/hooks/routes';

/** Each screen is given by a function, so that its module runs only when it is first opened. */
type Screens = { [Name in keyof Routes]?: () => ComponentType<ScreenProps<Name>> };

export interface Area {
  /** Open inside the current tab. */
  pages?: Screens;
  /** Slide up over the tabs. */
  forms?: Screens;
}
