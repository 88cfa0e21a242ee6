import isEqual from 'lodash/isEqual';
import times from 'lodash/times';
import uniqWith from 'lodash/uniqWith';

import { TextError } from './textError';

/**
 * Returns the option that the user means, the likeliest being first. `message` names the cause.
 * All ambiguities of one `topic` in a text share one answer.
 */
export type Choose = <Option>(topic: string, message: string, options: readonly Option[]) => Option;

/** The index of the chosen option, by topic. */
export type Choices = Readonly<Partial<Record<string, number>>>;

interface Reading<Value> {
  /** With the first option of any later question. */
  readonly value: Value;
  /** Selects this reading when the text is read again. */
  readonly choices: Choices;
}

export interface Ambiguity<Value> {
  readonly status: 'ambiguous';
  readonly message: string;
  readonly readings: readonly Reading<Value>[];
}

interface Question {
  readonly topic: string;
  readonly message: string;
  readonly optionCount: number;
}

interface Attempt<Value> {
  readonly outcome: Value | TextError;
  /** The first question that `choices` leaves open. */
  readonly question?: Question;
}

function attemptReading<Value>(read: (choose: Choose) => Value, choices: Choices): Attempt<Value> {
  let question: Question | undefined;
  const choose: Choose = (topic, message, options) => {
    if (options.length === 1) return options[0];
    if (!(topic in choices)) question ??= { topic, message, optionCount: options.length };
    return options[choices[topic] ?? 0];
  };
  try {
    return { outcome: read(choose), question };
  } catch (error) {
    if (!(error instanceof TextError)) throw error;
    return { outcome: error, question };
  }
}

/**
 * Runs `read` once for each option of its first open question. A question is returned only if at
 * least two options are readable and differ. Throws a TextError if none is readable.
 */
export function findReadings<Value>(
  read: (choose: Choose) => Value,
  choices: Choices,
): { readonly status: 'parsed'; readonly value: Value } | Ambiguity<Value> {
  const { outcome, question } = attemptReading(read, choices);
  if (!question) {
    if (outcome instanceof TextError) throw outcome;
    return { status: 'parsed', value: outcome };
  }
  const candidates = times(question.optionCount).flatMap((index) => {
    const nextChoices = { ...choices, [question.topic]: index };
    const value = index === 0 ? outcome : attemptReading(read, nextChoices).outcome;
    return value instanceof TextError ? [] : [{ value, choices: nextChoices }];
  });
  const readings = uniqWith(candidates, (first, second) => isEqual(first.value, second.value));
  if (readings.length === 0) throw outcome;
  return readings.length === 1
    ? findReadings(read, readings[0].choices)
    : { status: 'ambiguous', message: question.message, readings };
}
