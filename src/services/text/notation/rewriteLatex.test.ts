import { getPasteError, serializePastedText } from '@/tests/support/pasteText';

it.each([
  ['$\\frac{1}{s+1}$', '[1/s+1]'],
  ['\\[ \\dfrac{1}{j\\omega C} \\]', '[1/jωC]'],
  ['\\frac{1}{1+\\frac{s}{\\omega_0}}', '[1/1+[s/ω_[0]]]'],
  ['\\frac{\\omega_0}{Q}s', '[ω_[0]/Q]s'],
  ['\\frac12 mv^2', '[1/2]mv^[2]'],
  ['{1 \\over 2\\pi RC}', '[1/2πRC]'],
  ['\\mathrm{e}^{\\mathrm{j}\\omega t}', 'e^[jωt]'],
  ['\\sin\\left(\\omega_d t+\\varphi\\right)', 'sin(ω_[d]t+φ)'],
  ['\\sqrt[3]{8}+\\sqrt{LC}+\\sqrt2 x', 'root[3,8]+sqrt[LC]+sqrt[2]x'],
  ['20\\log_{10}\\left|x\\right|', '20log10(abs(x))'],
  ['10\\angle 30^\\circ', '10∠30°'],
  ['1{,}6\\times10^{-19}', '1.6×10^[−19]'],
  ['4.7\\,\\mathrm{k\\Omega}\\cdot 10\\,\\mu\\mathrm{F}', '4.7{k}×10{µ}'],
  ['\\omega R_LC', 'ωR_[L]C'],
  ['2\\zeta\\omega_ns', '2ζω_[n]s'],
  ['V_\\text{in}s', 'V_[in]s'],
  ['\\frac\\pi2+\\frac1{s}+\\frac{a}b', '[π/2]+[1/s]+[a/b]'],
  ['\\mathrm{Re}\\,z', 're(z)'],
  ['R_1 \\| R_2', 'R_[1]∥R_[2]'],
  ['\\sqrt[n]{8}', 'root[n,8]'],
  ['\\$\\Re\\{V I^{*}\\}\\$', 're(Vconj(I))'],
  ['\\begin{equation}\n\\frac{1}\n{s+1} \\label{eq:1}\n\\end{equation}', '[1/s+1]'],
  ['\\begin{align}\n\\tau &= 2 \\\\\nG &= \\tau s\n\\end{align}', 'τs; τ = 2; G = τs'],
  ['2\\left\\{1+s\\right\\}', '2(1+s)'],
])('reads %s as %s', (text, expected) => {
  expect(serializePastedText(text)).toBe(expected);
});

it('reads the source that follows the flattened formula in text from Wikipedia', () => {
  const source = 'H(s)={\\frac {V_{\\text{out}}(s)}{V_{\\text{in}}(s)}}={\\frac {1}{1+RCs}}\\,.';

  expect(serializePastedText(`H\n(\ns\n)\n=\n1\n{\\displaystyle ${source}}`)).toBe('[1/1+RCs]');
});

it.each([
  ['\\frac{d^2y}{dt^2}', 'could be a derivative'],
  ['\\prod_{n=1}^3 n', 'LaTeX command “\\prod”'],
  ['\\frac{1}', 'never closed'],
])('refuses %s', (text, expected) => {
  expect(getPasteError(text)).toContain(expected);
});
