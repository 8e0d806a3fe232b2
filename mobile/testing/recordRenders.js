// Finds the components that render, through the commit hook that React offers to its DevTools.

// React sets this flag on a fiber whose component ran in the commit's render.
const PERFORMED_WORK_FLAG = 1

let handleCommit = null

/** Must run before React's renderer loads. */
export function installCommitHook() {
  Object.assign(globalThis.__REACT_DEVTOOLS_GLOBAL_HOOK__, {
    isDisabled: false,
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot: (_rendererId, root) => handleCommit?.(root.current),
  })
}

function getComponentName({ type }) {
  const component = type?.render ?? type
  return typeof component === 'function' ? (component.displayName ?? component.name) : null
}

function visitFiber(fiber, hasRenderedAncestor, record) {
  const name = fiber.flags & PERFORMED_WORK_FLAG ? getComponentName(fiber) : null
  if (name) record.renderedComponents.push(name)
  if (name && !hasRenderedAncestor) record.updateSources.push(name)

  // React keeps the same child fibers for a subtree that it skipped.
  if (fiber.child === fiber.alternate?.child) return
  for (let child = fiber.child; child; child = child.sibling) {
    visitFiber(child, hasRenderedAncestor || Boolean(name), record)
  }
}

/**
 * Runs `action`. `renderedComponents` names every render that it caused, and `updateSources` those
 * that were not below another one.
 */
export async function recordRenders(action) {
  const record = { renderedComponents: [], updateSources: [] }
  handleCommit = (rootFiber) => visitFiber(rootFiber, false, record)
  await action()
  handleCommit = null
  return record
}
