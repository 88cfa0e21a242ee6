/** Lengths are in points. */
export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const RADII = { field: 10, key: 12, card: 20, pill: 999 } as const;
export const KEY_GAP = 6;
export const SCREEN_MARGIN = 12;
export const MIN_TOUCH_SIZE = 44;

/** Keeps lists, sheets and dialogs at a readable width on tablets and in landscape. */
export const MAX_CONTENT_WIDTH = 640;

export const PRESSED_OPACITY = 0.55;
export const DISABLED_OPACITY = 0.35;

/** Invisible. Android's gesture handler passes touches through a view that has no background. */
export const TOUCH_BLOCKING_COLOR = '#00000001';

export const FONT_SIZES = { caption: 13, label: 14, body: 16, title: 19, display: 34 } as const;

/** Each weight is a family of its own, because a loaded font file has exactly one name. */
export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
} as const;

export type FontSize = keyof typeof FONT_SIZES;
export type FontWeight = keyof typeof FONT_FAMILIES;
