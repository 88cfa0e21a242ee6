/**
 * In points. A list starts to scroll at 8 pt on Android and at 10 pt on iOS. Android's `ScrollView`
 * does not cancel a pending gesture then, so a horizontal pan must fail at this vertical distance.
 */
export const SCROLL_DISTANCE = 8;

/**
 * The configuration of a gesture inside a vertical list. `touchAction` lets a browser scroll the
 * list, and native handlers ignore it. Gesture Handler 3.3 resets the `GestureDetector` prop of that
 * name after mounting.
 */
export type ScrollableGestureConfig<Config> = Config & { readonly touchAction: 'pan-y' };
