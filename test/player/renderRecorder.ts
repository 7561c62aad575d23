// React reports each commit to its DevTools hook. Import this module before the renderer.

interface Fiber {
  type: unknown;
  flags: number;
  alternate: Fiber | null;
  child: Fiber | null;
  sibling: Fiber | null;
}

const PERFORMED_WORK_FLAG = 1;

let renderedPaths: string[][] | null = null;

function collectRenders(firstFiber: Fiber | null, parentPath: string[]): void {
  for (let fiber = firstFiber; fiber; fiber = fiber.sibling) {
    const path =
      typeof fiber.type === 'function'
        ? [...parentPath, fiber.type.name]
        : parentPath;
    if (path !== parentPath && fiber.flags % 2 === PERFORMED_WORK_FLAG) {
      renderedPaths?.push(path);
    }
    // React reuses the children of a subtree that it skipped.
    if (fiber.child !== fiber.alternate?.child) {
      collectRenders(fiber.child, path);
    }
  }
}

Object.assign(globalThis, {
  __REACT_DEVTOOLS_GLOBAL_HOOK__: {
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot: (_rendererId: number, root: { current: Fiber }) =>
      renderedPaths && collectRenders(root.current, []),
  },
});

/** Returns, for each component that rendered during `action`, its ancestors' names and its own. */
export async function recordRenders(
  action: () => Promise<void>,
): Promise<string[][]> {
  const paths: string[][] = [];
  renderedPaths = paths;
  await action();
  renderedPaths = null;
  return paths;
}
