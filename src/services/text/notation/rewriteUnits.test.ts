import { getPasteError, serializePastedText } from '@/tests/support/pasteText';

it.each([
  ['4.7 kΩ*100nF', '4.7{k}×100{n}'],
  ['10KΩ+50 ohms', '10{k}+50'],
  ['1/4.7 kΩ + 10 mS', '[1/4.7{k}]+10{m}'],
  ['2*pi*50 Hz', '2π×50'],
  ['100 rad/s', '100'],
  ['9.81 m/s²', '9.81'],
  ['6.626×10⁻³⁴ J⋅s', '6.626×10^[−34]'],
  ['10 fF*1 THz', '10E−15×1E12'],
  ['10^3 kΩ + 10⁻² mF', '10^[3]×1{k}+10^[−2]×1{m}'],
  ['1meg', '1{M}'],
  ['8.8 n', '8.8{n}'],
  ['sin(30 deg)', 'sin(30°)'],
])('reads %s as %s', (text, expected) => {
  expect(serializePastedText(text)).toBe(expected);
});

it.each([
  ['2A', '2A'],
  ['2*f1Hz', '2f_[1Hz]'],
  ['2Ω²', '2Ω^[2]'],
  ['sin(2Ω t)', 'sin(2Ωt)'],
  ['2m/s', '[2{m}/s]'],
  ['10K/(s+1)', '[10K/s+1]'],
  ['2 k/(s+1)', '[2k/s+1]'],
])('finds no unit in %s', (text, expected) => {
  expect(serializePastedText(text)).toBe(expected);
});

it.each(['3 cm', '2 kg', '25 °C'])('refuses %s and says what to do', (text) => {
  expect(getPasteError(text)).toContain('Remove its unit');
});
