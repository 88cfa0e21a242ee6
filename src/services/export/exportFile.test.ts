import { createFileName, selectPageSize } from './exportFile';

it.each(['en-US', 'fr-CA', 'es-MX-u-hc-h23'])('selects Letter for %s', (locale) => {
  expect(selectPageSize(locale)).toEqual({ width: 612, height: 792 });
});

it.each(['en-GB', 'de', 'ca-ES', 'zh-Hans-CN'])('selects A4 for %s', (locale) => {
  expect(selectPageSize(locale)).toEqual({ width: 595, height: 842 });
});

it('names a file after its content and the local time', () => {
  expect(createFileName('Bode plot', new Date(2027, 0, 7, 14, 32, 5), 'pdf')).toBe(
    'rolloff-bode-plot-2027-01-07-143205.pdf',
  );
});
