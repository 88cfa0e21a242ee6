import { act, screen } from '@testing-library/react-native';

/** The size that every measured view reports, since Jest has no layout engine. */
export const LAYOUT_SIZE = { width: 366, height: 440 };

const measuredViews = new WeakSet<object>();

/** Sends a layout event to each view that waits for its first one. */
export async function fireLayoutEvents() {
  const views = screen.container.queryAll(
    (view) => view.type === 'View' && view.props.onLayout && !measuredViews.has(view),
  );
  if (views.length === 0) return;
  await act(async () => {
    for (const view of views) {
      measuredViews.add(view);
      view.props.onLayout({
        nativeEvent: { layout: { x: 0, y: 0, ...LAYOUT_SIZE } },
        persist() {},
      });
    }
  });
  await fireLayoutEvents();
}
