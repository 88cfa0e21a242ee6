type OperandName = 'lower' | 'upper' | 'point';

/** A structure that binds a variable in its body. Its text is `name(body,variable,...operands)`. */
interface Template {
  /** In the order in which the cursor visits them. */
  readonly slotNames: readonly ('body' | 'variable' | OperandName)[];
  /** The slots that lie outside the variable's scope. */
  readonly operandNames: readonly OperandName[];
  readonly defaultVariable: string;
  /** True if the body is drawn inside brackets that belong to the template. */
  readonly hasBracketedBody: boolean;
  /** Returns what a screen reader says, given what it says for each of `slotNames`. */
  readonly describeSlots: (slots: readonly string[]) => string;
  readonly exampleText: string;
}

export const TEMPLATES = {
  integral: {
    slotNames: ['lower', 'upper', 'body', 'variable'],
    operandNames: ['lower', 'upper'],
    defaultVariable: 'x',
    hasBracketedBody: false,
    describeSlots: ([lower, upper, body, variable]) =>
      `integral from ${lower} to ${upper} of ${body} d ${variable}, end integral`,
    exampleText: 'integral(x^2,x,0,1)',
  },
  derivative: {
    slotNames: ['variable', 'body', 'point'],
    operandNames: ['point'],
    defaultVariable: 'x',
    hasBracketedBody: true,
    describeSlots: ([variable, body, point]) =>
      `derivative with respect to ${variable} of ${body} at ${point}, end derivative`,
    exampleText: 'derivative(x^2,x,1)',
  },
  sum: {
    slotNames: ['variable', 'lower', 'upper', 'body'],
    operandNames: ['lower', 'upper'],
    defaultVariable: 'n',
    hasBracketedBody: true,
    describeSlots: ([variable, lower, upper, body]) =>
      `sum for ${variable} from ${lower} to ${upper} of ${body}, end sum`,
    exampleText: 'sum(n^2,n,1,10)',
  },
} satisfies Record<string, Template>;

export type TemplateName = keyof typeof TEMPLATES;

export const TEMPLATE_NAMES = Object.keys(TEMPLATES) as TemplateName[];

export function isTemplateName(type: string): type is TemplateName {
  return type in TEMPLATES;
}

/** Lists the slots in the order of the template's text. */
export function listArgumentNames(name: TemplateName): Template['slotNames'] {
  return ['body', 'variable', ...TEMPLATES[name].operandNames];
}
