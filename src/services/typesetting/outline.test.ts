import { createOutline } from './outline';

describe('createOutline', () => {
  it('makes each point relative to the end of the previous segment', () => {
    expect(
      createOutline([
        ['m', 10, 20],
        ['q', 15, 0, 30, 20],
        ['l', 0, 0],
      ]),
    ).toBe('m10 20q5 -20 20 0l-30 -20');
  });

  it('does not accumulate rounding error', () => {
    expect(
      createOutline([
        ['m', 0.4, 0],
        ['l', 0.8, 0],
        ['l', 1.2, 0],
      ]),
    ).toBe('m0 0l1 0l0 0');
  });
});
