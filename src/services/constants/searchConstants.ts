import compact from 'lodash/compact';
import uniq from 'lodash/uniq';

import { formatConstantSymbol, PHYSICAL_CONSTANTS, type PhysicalConstant } from './catalogue';
import { listUnitTerms, normalizeUnit } from './units';

type Matcher = (constant: PhysicalConstant, query: string) => boolean;

/** Ignored after the first word, so that "mass of the electron" finds "Electron mass". */
const STOP_WORD_PATTERN = / (of|the|an?|on|in|for)(?= )/g;

/** NFKC maps variants such as µ, ℏ, ϵ and subscript digits to the characters of the catalogue. */
function splitWords(text: string): string[] {
  const normalizedText = text.normalize('NFKC').replace(/['’]/g, '');
  return normalizedText.match(/[^\s_\-–,(){}\\]+/g) ?? [];
}

/** Makes "k_B", "k B" and "kB" equal. */
function removeSeparators(text: string): string {
  return splitWords(text).join('');
}

function normalizeSymbol(text: string): string {
  return removeSeparators(text).toLowerCase();
}

/** The id spells Greek letters out, as in "mu_0". */
function listSymbolSpellings(constant: PhysicalConstant): string[] {
  return [formatConstantSymbol(constant), constant.id];
}

function listUnits({ unit, equivalentUnit }: PhysicalConstant): string[] {
  return compact([unit, equivalentUnit]);
}

function matchesSymbolAndCase(constant: PhysicalConstant, query: string): boolean {
  const symbols = [...listSymbolSpellings(constant), ...constant.aliases];
  return symbols.map(removeSeparators).includes(removeSeparators(query));
}

function matchesWholeField(constant: PhysicalConstant, query: string): boolean {
  const fields = [...listSymbolSpellings(constant), constant.name, ...constant.aliases];
  return fields.map(normalizeSymbol).includes(normalizeSymbol(query));
}

function matchesSymbolPrefix(constant: PhysicalConstant, query: string): boolean {
  return listSymbolSpellings(constant).some((spelling) =>
    normalizeSymbol(spelling).startsWith(normalizeSymbol(query)),
  );
}

function matchesUnit(constant: PhysicalConstant, query: string): boolean {
  return listUnits(constant).map(normalizeUnit).includes(normalizeUnit(query));
}

/** The appended "s" accepts plurals and possessives, such as "ohms" and "Planck's". */
function hasWordPrefixes(texts: readonly string[], query: string): boolean {
  const words = splitWords(texts.join(' ').toLowerCase());
  const prefixes = splitWords(query.toLowerCase().replace(STOP_WORD_PATTERN, ''));
  return prefixes.every((prefix) => words.some((word) => `${word}s`.startsWith(prefix)));
}

function matchesNameWords(constant: PhysicalConstant, query: string): boolean {
  return hasWordPrefixes([constant.name], query);
}

function matchesAnyWords(constant: PhysicalConstant, query: string): boolean {
  const unitTerms = listUnits(constant).flatMap(listUnitTerms);
  const texts = [
    constant.name,
    ...constant.aliases,
    ...listSymbolSpellings(constant),
    ...unitTerms,
  ];
  return hasWordPrefixes(texts, query);
}

/** Keeps a constant listed while its unit is partly typed, as in "J/mo". */
function matchesUnitPrefix(constant: PhysicalConstant, query: string): boolean {
  const prefix = normalizeSymbol(query).replaceAll('^', '');
  return listUnits(constant).some((unit) => normalizeSymbol(unit).startsWith(prefix));
}

/** Requires a whole word, since a prefix such as "e" would list an entire category. */
function matchesCategory(constant: PhysicalConstant, query: string): boolean {
  return splitWords(constant.category.toLowerCase()).includes(normalizeSymbol(query));
}

/** From the most to the least specific. */
const MATCHERS: readonly Matcher[] = [
  matchesSymbolAndCase,
  matchesWholeField,
  matchesSymbolPrefix,
  matchesUnit,
  matchesNameWords,
  matchesAnyWords,
  matchesUnitPrefix,
  matchesCategory,
];

/** Returns the constants whose symbol, name, unit or category matches `query`, best match first. */
export function searchConstants(query: string): PhysicalConstant[] {
  return uniq(
    MATCHERS.flatMap((matches) =>
      PHYSICAL_CONSTANTS.filter((constant) => matches(constant, query)),
    ),
  );
}
