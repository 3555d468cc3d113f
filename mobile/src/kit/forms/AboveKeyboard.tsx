import { createContext, useContext, useLayoutEffect, type ReactNode } from 'react';
import { isTextLarge } from '#/kit/text/largeText';

export const DockContext = createContext<((field: ReactNode) => void) | null>(null);

/** Shows a form's field over its Save button, where the keyboard cannot hide it. With large text it stays in place. */
export function AboveKeyboard({ children }: { children: ReactNode }) {
  const given = useContext(DockContext);
  const dock = isTextLarge() ? null : given;
  useLayoutEffect(() => {
    dock?.(children);
    return () => dock?.(null);
  }, [dock, children]);
  return dock ? null : children;
}
