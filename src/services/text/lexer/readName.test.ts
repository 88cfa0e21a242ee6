import { serializePastedText } from '@/tests/support/pasteText';

it.each([
  ['Ls+R', 'Ls+R'],
  ['Ls^2+Rs', 'Ls^[2]+Rs'],
  ['exp(-Rt/L)', 'e^[−[Rt/L]]'],
  ['\\frac{1-e^{-Ts}}{s}', '[1−e^[−Ts]/s]'],
  ['K/(s(Ts+1))', '[K/s(Ts+1)]'],
])('reads the s or t after a capital in %s as a factor', (text, expected) => {
  expect(serializePastedText(text)).toBe(expected);
});

it.each([
  ['exp(-s*Ts)', 'e^[−sT_[s]]'],
  ['Ts/(Ts*s+1)', '[T_[s]/T_[s]s+1]'],
  ['Ls*C*s^2', 'L_[s]Cs^[2]'],
  ['L*s+Rs', 'Ls+R_[s]'],
  ['Kt/(J*s+b)', '[K_[t]/Js+b]'],
])('reads the s or t after a capital in %s as a subscript', (text, expected) => {
  expect(serializePastedText(text)).toBe(expected);
});

describe('in code', () => {
  it.each([
    ['Vs*R2/(R1+R2)', '[V_[s]R_[2]/R_[1]+R_[2]]'],
    ['Is*(exp(V/Vt)-1)', 'I_[s](e^[[V/V_[t]]]−1)'],
    ['gm*Rd/(1+gm*Rs)', '[g_[m]R_[d]/1+g_[m]R_[s]]'],
    ['Vs*50/(Rs+50)', '[V_[s]×50/R_[s]+50]'],
    ['Vs/(R+s*L)', '[V_[s]/R+sL]'],
    ['Rs+1/(s*C)', 'R_[s]+[1/sC]'],
    ['K*(1+s/wt)', 'K(1+[s/w_[t]])'],
    ['p = 1; i = 2; pi*p*i', 'πpi; p = 1; i = 2'],
    ['VDD*RL/(RL+ESR)', '[V_[DD]R_[L]/R_[L]+E_[SR]]'],
    ['2*gain', '2g_[ain]'],
    ['loop_gain*dampingRatio', 'l_[oopgain]d_[ampingRatio]'],
    ['gm*V_gs', 'g_[m]V_[gs]'],
    ['sqrt(fL*fH)', 'sqrt[f_[L]f_[H]]'],
    ['v*(t2-t1)', 'v(t_[2]−t_[1])'],
    ['omegan*tauD*mu0', 'ω_[n]τ_[D]μ_[0]'],
    ['pitch*num', 'p_[itch]n_[um]'],
    ['power*phase', 'p_[ower]p_[hase]'],
  ])('each identifier of %s is one name', (text, expected) => {
    expect(serializePastedText(text)).toBe(expected);
  });

  it.each([
    ['2*pi*RC', '2πRC'],
    ['R*kT', 'RkT'],
    ['K*sRC', 'KsRC'],
    ['K*sCgs', 'KsC_[gs]'],
    ['K*(R1C1s+1)', 'K(R_[1]C_[1]s+1)'],
    ['L*jw', 'Ljω'],
    ['2*(a+jb)', '2(a+jb)'],
    ['A*sin(wt)', 'Asin(wt)'],
    ['A*sin(2πft)', 'Asin(2πft)'],
    ['2*Ke^(-s)', '2Ke^[−s]'],
    ['te^(-t)*u(t)', 'te^[−t]u(t)'],
  ])('%s keeps its products', (text, expected) => {
    expect(serializePastedText(text)).toBe(expected);
  });

  it.each([
    ['RC = 2; 1/(1+sRC)', '[1/1+sR_[C]]; R_C = 2'],
    ['XL = 2; R+jXL', 'R+jX_[L]; X_L = 2'],
    ['Ts = 2; 1/(Ts+1)', '[1/T_[s]+1]; T_s = 2'],
  ])('an assigned product is one name in %s', (text, expected) => {
    expect(serializePastedText(text)).toBe(expected);
  });
});

describe('outside code', () => {
  it.each([
    ['12/Req', '[12/R_[eq]]'],
    ['Vbe/0.026', '[V_[be]/0.026]'],
    ['Vgs-Vth', 'V_[gs]−V_[th]'],
    ['1/(1+sReqCin)', '[1/1+sR_[eq]C_[in]]'],
    ['Rtank+Vlogic', 'R_[tank]+V_[logic]'],
    ['1+sTd', '1+sT_[d]'],
    ['sRfCf', 'sR_[f]C_[f]'],
  ])('a capital and its small letters are one name in %s', (text, expected) => {
    expect(serializePastedText(text)).toBe(expected);
  });

  it.each([
    ['VCC/2', '[V_[CC]/2]'],
    ['Δx/Δt', '[Δ_[x]/Δ_[t]]'],
    ['mc\\Delta T', 'mcΔ_[T]'],
  ])('a supply voltage or a difference is one name in %s', (text, expected) => {
    expect(serializePastedText(text)).toBe(expected);
  });

  it.each([
    ['Bcosx', 'Bcos(x)'],
    ['Vmsin(wt)', 'V_[m]sin(wt)'],
    ['Ktau', 'Kτ'],
    ['RCjw', 'RCjω'],
    ['Ate^(-t)', 'Ate^[−t]'],
  ])('the small letters of %s hold another factor', (text, expected) => {
    expect(serializePastedText(text)).toBe(expected);
  });
});
