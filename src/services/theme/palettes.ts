export const GRAPHITE_LIGHT = {
  background: '#EEF0F4',
  surface: '#FFFFFF',
  digitKey: '#FFFFFF',
  functionKey: '#E0E4EB',
  text: '#141922',
  secondaryText: '#586174',
  border: '#DCE0E8',
  minorGrid: '#EFF1F5',
  accent: '#1B58D6',
  onAccent: '#FFFFFF',
  accentContainer: '#DCE7FC',
  error: '#B92525',
  success: '#007A62',
  scrim: '#000000',
  trace1: '#1B58D6',
  trace2: '#B85A00',
  trace3: '#007A62',
  trace4: '#B0358C',
};

export type ColorRole = keyof typeof GRAPHITE_LIGHT;
export type Palette = Readonly<Record<ColorRole, string>>;

export const GRAPHITE_DARK: Palette = {
  background: '#0D1015',
  surface: '#171C24',
  digitKey: '#29303C',
  functionKey: '#1A2029',
  text: '#EEF1F6',
  secondaryText: '#97A1B3',
  border: '#2E3644',
  minorGrid: '#1F2530',
  accent: '#6EA8FF',
  onAccent: '#0A1220',
  accentContainer: '#1A2B47',
  error: '#FF8585',
  success: '#4FD6B0',
  scrim: '#000000',
  trace1: '#6EA8FF',
  trace2: '#FFB057',
  trace3: '#4FD6B0',
  trace4: '#F08AD0',
};
