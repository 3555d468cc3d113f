import { memo, useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { keepUnchanged } from '#/lib/unchanged';

type Props = Record<string, unknown>;
type Handler = (...args: unknown[]) => unknown;

const HANDLER = /^on[A-Z]/;

/**
 * A component that is drawn again only when its props differ in value. A new handler is no difference: the latest
 * is always the one called. So a key in one field does not redraw the others. For props that are plain data.
 */
export function steady<Component extends (props: never) => ReactNode>(component: Component): Component {
  const Drawn = memo(
    component as unknown as (props: Props) => ReactNode,
    (before, after) => keepUnchanged(before, after) === before,
  );
  function Steady(given: Props) {
    const latest = useRef(given);
    useLayoutEffect(() => {
      latest.current = given;
    });
    const [handlers] = useState<Record<string, Handler>>({});
    const props = { ...given };
    for (const name in props) {
      if (props[name] && HANDLER.test(name))
        props[name] = handlers[name] ??= (...args) =>
          (latest.current[name] as Handler | undefined)?.(...args);
    }
    return <Drawn {...props} />;
  }
  return Steady as unknown as Component;
}
