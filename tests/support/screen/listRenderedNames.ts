export function getElementName({ props }) {
  return props.testID ?? props.accessibilityLabel ?? props['aria-label'];
}

/** Returns the test id or label of each of `elements` that `action` re-renders. */
export async function listRenderedNames(elements, action: () => Promise<void>) {
  const previousProps = elements.map(({ props }) => props);
  await action();
  // A host element gets a new props object each time that it renders.
  return elements.filter(({ props }, index) => props !== previousProps[index]).map(getElementName);
}
