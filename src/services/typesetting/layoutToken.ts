import { concatenateBoxes, groupBoxes, type NodeBox, paintBox } from './boxes';
import {
  attachSubscript,
  attachSuperscript,
  getItalicCorrection,
  layoutGlyph,
  layoutText,
} from './layoutText';
import { getScriptStyle, type MathStyle } from './mathStyle';
import { formatRecalledValue } from './recalledValue';
import { layoutChip, layoutPlaceholder } from './rectangleBoxes';
import { findConstant } from '../constants/catalogue';
import type { FunctionName } from '../editor/functionNames';
import type { SymbolToken, Token } from '../editor/nodes';
import { hasOpenSubscript } from '../editor/subscripts';
import { FUNCTION_TABLE } from '../expression/functionTable';

const SUPERSCRIPT_SUFFIX = /⁻¹$/;
const SUBSCRIPT_SUFFIX = /[₀-₉]+$/;

const EMPTY_BOX = groupBoxes([]);

function layoutSymbol(symbol: SymbolToken, style: MathStyle): NodeBox {
  const { name, subscript } = symbol;
  const letter = layoutText(name, 'italic', style);
  if (subscript === undefined) return letter;
  const scriptStyle = getScriptStyle(style);
  const scriptParts = [layoutText(subscript, 'italic', scriptStyle)];
  if (hasOpenSubscript(symbol)) scriptParts.push(layoutPlaceholder(scriptStyle));
  return attachSubscript(
    letter,
    concatenateBoxes(scriptParts),
    style,
    getItalicCorrection(name, style),
  );
}

function layoutConstant(id: string, style: MathStyle): NodeBox {
  const constant = findConstant(id);
  const symbol = layoutText(constant?.symbol ?? '?', 'upright', style);
  if (!constant?.subscript) return symbol;
  return attachSubscript(
    symbol,
    layoutText(constant.subscript, 'upright', getScriptStyle(style)),
    style,
  );
}

/** Sets the Unicode scripts of a label such as "sin⁻¹" or "log₁₀" as real scripts. */
function layoutFunctionName(name: FunctionName, style: MathStyle): NodeBox {
  const { label } = FUNCTION_TABLE[name];
  const superscript = SUPERSCRIPT_SUFFIX.exec(label);
  const suffix = superscript ?? SUBSCRIPT_SUFFIX.exec(label);
  if (!suffix) return layoutText(label, 'upright', style);
  const base = layoutText(label.slice(0, suffix.index), 'upright', style);
  const script = layoutText(suffix[0].normalize('NFKC'), 'upright', getScriptStyle(style));
  return superscript
    ? attachSuperscript(base, script, style)
    : attachSubscript(base, script, style);
}

/** Leaves out brackets, including a function's, because their size depends on the row. */
export function layoutToken(token: Token, style: MathStyle): NodeBox {
  switch (token.type) {
    case 'digit':
    case 'prefix':
    case 'operator':
    case 'postfix':
      return layoutGlyph(token.value, 'upright', style);
    case 'symbol':
      return layoutSymbol(token, style);
    case 'exponentMarker':
      return layoutGlyph('E', 'upright', getScriptStyle(style));
    case 'constant':
      return paintBox(layoutConstant(token.id, style), 'accent');
    case 'recalled':
      return layoutChip(layoutText(formatRecalledValue(token.value), 'upright', style), style);
    case 'infinity':
      return layoutGlyph('∞', 'upright', style);
    case 'function':
      return layoutFunctionName(token.name, style);
    case 'openBracket':
      return token.hasProductDot ? layoutGlyph('⋅', 'upright', style) : EMPTY_BOX;
    case 'closeBracket':
      return EMPTY_BOX;
  }
}
