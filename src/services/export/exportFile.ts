import dayjs from 'dayjs';
import kebabCase from 'lodash/kebabCase';

import type { Size } from '../drawing/shapes';

export const MIME_TYPES = { png: 'image/png', pdf: 'application/pdf' } as const;
export type FileFormat = keyof typeof MIME_TYPES;

/** In units of 1/72 inch. Android's print options take whole numbers. */
const A4_SIZE: Size = { width: 595, height: 842 };
const LETTER_SIZE: Size = { width: 612, height: 792 };

const LETTER_REGIONS = ['US', 'CA', 'MX', 'PH', 'CL', 'CO', 'VE'];

/** `locale` is a BCP 47 tag, such as "en-US". */
export function selectPageSize(locale: string): Size {
  return locale.split('-').some((subtag) => LETTER_REGIONS.includes(subtag))
    ? LETTER_SIZE
    : A4_SIZE;
}

/** Returns a name such as "rolloff-bode-plot-2027-01-07-143205.pdf". */
export function createFileName(title: string, date: Date, fileFormat: FileFormat): string {
  return `rolloff-${kebabCase(title)}-${dayjs(date).format('YYYY-MM-DD-HHmmss')}.${fileFormat}`;
}
