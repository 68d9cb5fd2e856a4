// Writes the CLDR date patterns of every language, as Node's Intl gives them. The Intl output of a phone
// varies with its operating system, and an issued certificate must read the same on every phone.
import { mkdirSync, writeFileSync } from 'node:fs';
import { LANGUAGE_TAGS, type LanguageTag } from '../src/domain/languages';
import type { DateFormats } from '../src/i18n/dates';

const SAMPLE_YEAR = 2027;
const SAMPLE_DAY = 15;

function formatSampleParts(
  locale: string,
  options: Intl.DateTimeFormatOptions,
  monthIndex: number,
): Intl.DateTimeFormatPart[] {
  const formatter = new Intl.DateTimeFormat(locale, { ...options, numberingSystem: 'latn' });
  return formatter.formatToParts(new Date(SAMPLE_YEAR, monthIndex, SAMPLE_DAY));
}

function buildMonthPatterns(locale: string, options: Intl.DateTimeFormatOptions): string[] {
  return Array.from({ length: 12 }, (_, monthIndex) =>
    formatSampleParts(locale, options, monthIndex)
      .map(({ type, value }) => (type === 'day' || type === 'year' ? `{${type}}` : value))
      .join('')
      // Several bundled fonts lack the narrow no-break space.
      .replaceAll('\u202f', '\u00a0'),
  );
}

function buildDateFormats(language: LanguageTag): DateFormats {
  const locale = language === 'en' ? 'en-GB' : language;
  const yearPart = formatSampleParts(locale, { year: 'numeric' }, 0).find(({ type }) => type === 'year');
  return {
    yearOffset: Number(yearPart?.value) - SAMPLE_YEAR,
    long: buildMonthPatterns(locale, { dateStyle: 'long' }),
    monthFirst: language === 'en' ? buildMonthPatterns('en-US', { dateStyle: 'long' }) : undefined,
    medium: buildMonthPatterns(locale, { day: 'numeric', month: 'short', year: 'numeric' }),
    dayMonth: buildMonthPatterns(locale, { day: 'numeric', month: 'short' }),
    monthYear: buildMonthPatterns(locale, { month: 'long', year: 'numeric' }),
  };
}

for (const language of LANGUAGE_TAGS) {
  const outputDirectory = `src/i18n/locales/${language}`;
  mkdirSync(outputDirectory, { recursive: true });
  writeFileSync(`${outputDirectory}/dates.generated.json`, `${JSON.stringify(buildDateFormats(language))}\n`);
}
