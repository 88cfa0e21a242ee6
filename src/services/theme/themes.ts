import {
  AMBER,
  BLUEPRINT,
  GRAPHITE_DARK,
  GRAPHITE_LIGHT,
  MIDNIGHT,
  PAPER,
  PHOSPHOR,
  type Palette,
} from './palettes';

export const THEME_IDS = [
  'graphite',
  'phosphor',
  'blueprint',
  'paper',
  'amber',
  'midnight',
] as const;
export type ThemeId = (typeof THEME_IDS)[number];
export type ColorScheme = 'light' | 'dark';

const FREE_THEME_ID: ThemeId = 'graphite';

export interface Theme {
  readonly palette: Palette;
  readonly isDark: boolean;
}

type ThemeDefinition = { readonly name: string } & (
  | { readonly colorScheme: ColorScheme; readonly palette: Palette }
  | { readonly colorScheme: 'auto'; readonly palettes: Record<ColorScheme, Palette> }
);

export const THEMES: Readonly<Record<ThemeId, ThemeDefinition>> = {
  graphite: {
    name: 'Graphite',
    colorScheme: 'auto',
    palettes: { light: GRAPHITE_LIGHT, dark: GRAPHITE_DARK },
  },
  phosphor: { name: 'Phosphor', colorScheme: 'dark', palette: PHOSPHOR },
  blueprint: { name: 'Blueprint', colorScheme: 'dark', palette: BLUEPRINT },
  paper: { name: 'Paper', colorScheme: 'light', palette: PAPER },
  amber: { name: 'Amber', colorScheme: 'dark', palette: AMBER },
  midnight: { name: 'Midnight', colorScheme: 'dark', palette: MIDNIGHT },
};

export function isThemeLocked(themeId: ThemeId, isUnlocked: boolean): boolean {
  return themeId !== FREE_THEME_ID && !isUnlocked;
}

/** Returns `selectedThemeId`, or the free theme while the selected one is locked. */
export function getActiveThemeId(selectedThemeId: ThemeId, isUnlocked: boolean): ThemeId {
  return isThemeLocked(selectedThemeId, isUnlocked) ? FREE_THEME_ID : selectedThemeId;
}

export function resolveTheme(themeId: ThemeId, systemScheme: ColorScheme): Theme {
  const definition = THEMES[themeId];
  return definition.colorScheme === 'auto'
    ? { palette: definition.palettes[systemScheme], isDark: systemScheme === 'dark' }
    : { palette: definition.palette, isDark: definition.colorScheme === 'dark' };
}
