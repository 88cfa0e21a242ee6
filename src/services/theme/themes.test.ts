import { GRAPHITE_DARK, GRAPHITE_LIGHT, PAPER, PHOSPHOR } from './palettes';
import { getActiveThemeId, resolveTheme, THEME_IDS } from './themes';

describe('resolveTheme', () => {
  it.each([
    ['graphite', 'light', { palette: GRAPHITE_LIGHT, isDark: false }],
    ['graphite', 'dark', { palette: GRAPHITE_DARK, isDark: true }],
    ['phosphor', 'light', { palette: PHOSPHOR, isDark: true }],
    ['paper', 'dark', { palette: PAPER, isDark: false }],
  ])('resolves %s on a %s system', (themeId, systemScheme, expected) => {
    expect(resolveTheme(themeId, systemScheme)).toEqual(expected);
  });
});

describe('getActiveThemeId', () => {
  it.each(THEME_IDS)('returns graphite for %s while locked', (themeId) => {
    expect(getActiveThemeId(themeId, false)).toBe('graphite');
  });

  it.each(THEME_IDS)('returns %s once unlocked', (themeId) => {
    expect(getActiveThemeId(themeId, true)).toBe(themeId);
  });
});
