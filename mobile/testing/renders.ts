// Counts components as React's own developer tools do. It must be imported before the renderer.

interface Fiber {
  tag: number;
  flags: number;
  memoizedProps: { route?: { name?: string } } | null;
  alternate: Fiber | null;
  child: Fiber | null;
  sibling: Fiber | null;
}

/** A function, a class, a `forwardRef` and a `memo`. */
const COMPONENT_TAGS = [0, 1, 11, 15];
const PERFORMED_WORK = 1;

let counts: Record<string, number> = {};

function count(first: Fiber | null, outer: string): void {
  for (let fiber = first; fiber; fiber = fiber.sibling) {
    const { tag, flags, memoizedProps, alternate, child } = fiber;
    const route = memoizedProps?.route?.name ?? outer;
    if (COMPONENT_TAGS.includes(tag) && (!alternate || flags & PERFORMED_WORK))
      counts[route] = (counts[route] ?? 0) + 1;
    if (child !== alternate?.child) count(child, route);
  }
}

Object.assign(globalThis, {
  __REACT_DEVTOOLS_GLOBAL_HOOK__: {
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot: (_renderer: number, root: { current: Fiber }) => count(root.current, ''),
  },
});

/** How many components `work` renders, by the route that they lie in. */
export async function rendersDuring(work: () => Promise<unknown>): Promise<Record<string, number>> {
  counts = {};
  await work();
  return { ...counts };
}
