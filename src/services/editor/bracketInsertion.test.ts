import { serializeTypedKeys } from '@/tests/support/serializeEditorState';

it.each([
  ['( 1 + 2 )', '(1+2)|'],
  ['sin 1 a/b 2 )', 'sin([1/2])|'],
  ['( 2 xʸ 3 )', '(2^[3])|'],
  ['( √ 2 )', '(sqrt[2])|'],
  ['( 1 a/b √ 2 xʸ 3 )', '([1/sqrt[2^[3]]])|'],
  ['( 1 a/b ( s + 1 )', '([1/(s+1)|]'],
  ['( 1 a/b ( s + 1 ) )', '([1/(s+1)])|'],
])(') closes the nearest open bracket: %s gives %s', (keys, expected) => {
  expect(serializeTypedKeys(keys)).toBe(expected);
});

it.each([
  ['( 1 ) ← )', '(1)|'],
  ['( 1 a/b 2 ) ← ← )', '([1/2])|'],
  ['( ( 1 ) ← )', '((1)|)'],
])(') types over a closing bracket unless one is missing: %s gives %s', (keys, expected) => {
  expect(serializeTypedKeys(keys)).toBe(expected);
});

it.each([
  ['1 + 2 )', '1+2)|'],
  ['1 a/b s + 1 )', '[1/s+1)|]'],
])(') with no open bracket stays in its row: %s gives %s', (keys, expected) => {
  expect(serializeTypedKeys(keys)).toBe(expected);
});

it.each([
  ['√ 9 ) + 7', 'sqrt[9]+7|'],
  ['ⁿ√ 3 → 8 )', 'root[3,8]|'],
  ['ⁿ√ 3 ) 8', 'root[3,8|]'],
  ['2 xʸ 3 ) × 2', '2^[3]×2|'],
  ['√ 1 a/b 2 ) + 1', 'sqrt[[1/2]]+1|'],
  ['8 xʸ 1 a/b 3 ) + 1', '8^[[1/3]]+1|'],
  ['∫ 0 → 1 → x ) + 1', 'integral[0,1,x,x]+1|'],
  ['log_b 2 ) 8', 'logBase[2,8|]'],
  ['√ 4 ∠ 6 0 ) + 1', 'sqrt[4∠60°]+1|'],
])(
  ') with no open bracket ends a root, a script or an integrand: %s gives %s',
  (keys, expected) => {
    expect(serializeTypedKeys(keys)).toBe(expected);
  },
);

it.each([
  ['sin atan2 1 → 2 )', 'sin(atan2[1,2]|'],
  ['log_b 2 → 1 a/b 8 )', 'logBase[2,[1/8]]|'],
  ['d/dx sin x ) )', 'derivative[x,sin(x),|]'],
])(') leaves the brackets that a template draws: %s gives %s', (keys, expected) => {
  expect(serializeTypedKeys(keys)).toBe(expected);
});

it.each([
  ['( 2 ∠ 3 0 )', '(2∠30°)|'],
  ['2 ∠ 3 0 )', '2∠30°)|'],
  ['( 2 ∠ √ 4 )', '(2∠sqrt[4]°)|'],
])(') steps past the degree sign of a complete angle: %s gives %s', (keys, expected) => {
  expect(serializeTypedKeys(keys)).toBe(expected);
});

it.each([
  ['2 ∠ ( 3 0 + 1 5', '2∠(30+15|)°'],
  ['2 ∠ ( 3 0 + 1 5 ) × 2', '2∠(30+15)°×2|'],
  ['2 ∠ ( ( 1 ) )', '2∠((1))|°'],
  ['Re 2 ∠ ( 3 0 ) )', 're(2∠(30)°)|'],
])('a bracket in an angle closes before the degree sign: %s gives %s', (keys, expected) => {
  expect(serializeTypedKeys(keys)).toBe(expected);
});
