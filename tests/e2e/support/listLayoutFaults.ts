import type { Locator } from '@playwright/test';

import { type Device, DEVICES } from './openApp';

/** In points. A touch target's invisible edge may reach into its neighbour or a safe area inset. */
const OVERLAP_TOLERANCE = 4;

const MIN_FONT_SIZE = 11;

/** Leaves out the controls of a list that scrolls, since they have no fixed position. */
function listControlBounds(root: Locator) {
  return root
    .locator('[role=button], [role=tab], [role=radio]')
    .filter({ visible: true })
    .evaluateAll((elements) =>
      elements.flatMap((element) => {
        const { left, top, right, bottom } = element.getBoundingClientRect();
        for (let parent = element.parentElement; parent; parent = parent.parentElement) {
          const overflows =
            parent.scrollWidth > parent.clientWidth || parent.scrollHeight > parent.clientHeight;
          if (overflows && getComputedStyle(parent).overflow.includes('auto')) return [];
        }
        return [{ name: element.ariaLabel ?? element.textContent, left, top, right, bottom }];
      }),
    );
}

type ControlBounds = Awaited<ReturnType<typeof listControlBounds>>;

function listOverlaps(controls: ControlBounds) {
  return controls.flatMap((first, index) =>
    controls
      .slice(index + 1)
      .filter((second) => {
        const width = Math.min(first.right, second.right) - Math.max(first.left, second.left);
        const height = Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top);
        return Math.min(width, height) > OVERLAP_TOLERANCE;
      })
      .map((second) => `"${first.name}" overlaps "${second.name}"`),
  );
}

function listControlsOutsideSafeArea(controls: ControlBounds, device: Device) {
  const { width, height } = DEVICES[device];
  const insets = { left: 0, top: 0, right: 0, bottom: 0, ...DEVICES[device].insets };
  return controls
    .filter(
      ({ left, top, right, bottom }) =>
        left < insets.left - OVERLAP_TOLERANCE ||
        top < insets.top - OVERLAP_TOLERANCE ||
        right > width - insets.right + OVERLAP_TOLERANCE ||
        bottom > height - insets.bottom + OVERLAP_TOLERANCE,
    )
    .map(({ name }) => `"${name}" is outside the safe area`);
}

function listUnreadableTexts(root: Locator) {
  return root
    .locator('[dir=auto], svg text')
    .filter({ visible: true })
    .evaluateAll(
      (elements, minFontSize) =>
        elements.flatMap((element) => {
          const { fontSize, textOverflow } = getComputedStyle(element);
          if (parseFloat(fontSize) < minFontSize)
            return [`"${element.textContent}" is ${fontSize}`];
          const isTruncated =
            textOverflow === 'ellipsis' && element.scrollWidth > element.clientWidth;
          return isTruncated ? [`"${element.textContent}" is truncated`] : [];
        }),
      MIN_FONT_SIZE,
    );
}

/** Describes each control and text under `root` that is misplaced or unreadable on `device`. */
export async function listLayoutFaults(root: Locator, device: Device) {
  const controls = await listControlBounds(root);
  return [
    ...listOverlaps(controls),
    ...listControlsOutsideSafeArea(controls, device),
    ...(await listUnreadableTexts(root)),
  ];
}
