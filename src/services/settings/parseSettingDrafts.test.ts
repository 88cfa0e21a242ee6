import { parseSettingDrafts } from './parseSettingDrafts';
import { DEFAULT_SETTINGS, type Settings } from './settings';

const HERTZ_SETTINGS: Settings = { ...DEFAULT_SETTINGS, sDefinition: 'j2pif' };

describe('parseSettingDrafts', () => {
  it.each([
    ['freqMin', '0,5', 0.5],
    ['freqMax', ' 4.7M ', 4.7e6],
    ['freqMax', '100 rad/s', 100],
    ['freqMax', '2 krad/sec', 2000],
    ['tMin', '−2', -2],
    ['tMax', '20 ms', 0.02],
    ['tMax', '50us', 5e-5],
    ['tMax', '5 msec', 0.005],
    ['tMax', '30 Seconds ', 30],
    ['samples', '2k', 2000],
    ['samples', '10,000', 10_000],
    ['samples', '2.500', 2500],
  ])('reads %s entered as "%s" as %d', (name, text, expectedValue) => {
    expect(parseSettingDrafts({ [name]: text }, DEFAULT_SETTINGS)).toEqual({
      status: 'parsed',
      changes: { [name]: expectedValue },
    });
  });

  it.each([
    ['20 kHz', 20e3],
    ['50hz', 50],
    ['1MHz', 1e6],
    ['100 mHz', 0.1],
  ])('reads the frequency "%s" as %d when s is j2πf', (text, expectedValue) => {
    expect(parseSettingDrafts({ freqMax: text }, HERTZ_SETTINGS)).toEqual({
      status: 'parsed',
      changes: { freqMax: expectedValue },
    });
  });

  it.each([
    ['20 kHz', DEFAULT_SETTINGS, 'This range is in rad/s. For Hz, change the definition of s.'],
    ['100 rad/s', HERTZ_SETTINGS, 'This range is in Hz. For rad/s, change the definition of s.'],
  ])('rejects "%s" in a range of the other unit', (text, settings, message) => {
    expect(parseSettingDrafts({ freqMax: text }, settings)).toEqual({ status: 'error', message });
  });

  it('accepts a range that lies wholly above the saved one', () => {
    expect(parseSettingDrafts({ tMin: '20', tMax: '30' }, DEFAULT_SETTINGS)).toEqual({
      status: 'parsed',
      changes: { tMin: 20, tMax: 30 },
    });
  });
});
