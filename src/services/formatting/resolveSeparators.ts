import { quoteText } from './quoteText';

type SeparatorResolution =
  /** `literal` consists of digits and at most one decimal point. */
  | { readonly status: 'parsed'; readonly literal: string }
  | { readonly status: 'error'; readonly message: string };

const PLAIN_NUMBER = /^(\d+([.,]\d*)?|[.,]\d+)$/;
const AMBIGUOUS_COMMA = /^[1-9]\d{0,2},\d{3}$/;
/** 1,234,567.8 and the Indian 12,34,567.8. */
const COMMA_GROUPED = /^[1-9]\d{0,2}((,\d{3})*|(,\d{2})+),\d{3}(\.\d*)?$/;
const POINT_GROUPED = /^[1-9]\d{0,2}(\.\d{3})+(,\d+)?$/;
/** 299 792 458, 6.626 070 15, 1'000 and 1_000. */
const SPACE_GROUPED = /^(\d+|[1-9]\d{0,2}([ '_]\d{3})+)([.,](\d{3} )*\d+)?$/;

function findLiteral(text: string): string | null {
  if (PLAIN_NUMBER.test(text) || SPACE_GROUPED.test(text)) {
    return text.replace(/[ '_]/g, '').replace(',', '.');
  }
  if (COMMA_GROUPED.test(text)) {
    return text.replace(/,/g, '');
  }
  return POINT_GROUPED.test(text) ? text.replace(/\./g, '').replace(',', '.') : null;
}

/** Tells the decimal separator of an unsigned number from its thousands separators. */
export function resolveSeparators(text: string): SeparatorResolution {
  if (AMBIGUOUS_COMMA.test(text)) {
    const readings = `${text.replace(',', '')} or ${Number(text.replace(',', '.'))}`;
    return {
      status: 'error',
      message: `${quoteText(text)} could mean ${readings}. Write it without the comma.`,
    };
  }
  const literal = findLiteral(text);
  return literal === null
    ? { status: 'error', message: `${quoteText(text)} is not a number.` }
    : { status: 'parsed', literal };
}
