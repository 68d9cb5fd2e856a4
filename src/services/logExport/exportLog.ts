import type { Database } from '../../db/database';
import { countLogEntries, listOldestLogEntries, type LogFilter } from '../../db/logQueryRepository';
import { getSettings } from '../../db/settingsRepository';
import { toCalendarDate } from '../../domain/calendarDate';
import { getMonthRange, intersectRanges } from '../../domain/dateRange';
import type { Paper } from '../../domain/designOptions';
import { AppError } from '../../domain/errors';
import { MIME_TYPES } from '../../domain/exportFormats';
import { buildFileName } from '../../domain/fileNames';
import { isFeatureAllowed } from '../../domain/pro';
import { completeStep, type TaskControl } from '../../domain/progress';
import type { LogEntry } from '../../domain/records';
import { describeDateRange } from '../../i18n/describeDateRange';
import type { Translator } from '../../i18n/translator';
import type { OutputFile } from '../../platform/shareSheet';
import { createRowBuilder, type LogTable } from './logTable';
import { writeCsv } from './writeCsv';
import { writePdf } from './writePdf';
import { writeXlsx } from './writeXlsx';
import { createOutputFile } from '../files/outputFiles';
import type { ServiceContext } from '../serviceContext';

export const LOG_FORMATS = ['xlsx', 'csv', 'pdf'] as const;
export type LogFormat = (typeof LOG_FORMATS)[number];

export interface LogExportRequest {
  format: LogFormat;
  filter: LogFilter;
  /** The search as typed, for the heading of a PDF. */
  query: string;
  translator: Translator;
  paper: Paper;
}

export interface LogExportPlan {
  /** The requested filter, limited to the current month without Pro. */
  filter: LogFilter;
  includedCount: number;
  requestedCount: number;
}

const FILE_TYPES = {
  xlsx: {
    mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    writeFile: writeXlsx,
  },
  csv: { mimeType: 'text/csv', writeFile: writeCsv },
  pdf: { mimeType: MIME_TYPES.pdf, writeFile: writePdf },
};

export function planLogExport(database: Database, filter: LogFilter, now: Date): LogExportPlan {
  const requestedCount = countLogEntries(database, filter).entryCount;
  if (isFeatureAllowed('fullLogExport', getSettings(database), now)) {
    return { filter, includedCount: requestedCount, requestedCount };
  }
  const monthFilter = { ...filter, range: intersectRanges(getMonthRange(now), filter.range) };
  return {
    filter: monthFilter,
    includedCount: countLogEntries(database, monthFilter).entryCount,
    requestedCount,
  };
}

/** Names the dates of `filter`, and `query` unless it is blank. */
export function describeLogScope(translator: Translator, { range }: LogFilter, query: string): string {
  const { t } = translator;
  const dates = range ? describeDateRange(translator, range) : t('log.export.allDates');
  return query.trim() === '' ? dates : `${dates} · ${t('log.export.matching', { query: query.trim() })}`;
}

/** Writes the entries that `planLogExport` includes. Throws `logExportEmpty` if there are none. */
export async function exportLog(
  context: ServiceContext,
  { format, filter: requestedFilter, query, translator, paper }: LogExportRequest,
  control: TaskControl = {},
): Promise<OutputFile> {
  const { database, clock } = context;
  const { filter, includedCount: rowCount } = planLogExport(database, requestedFilter, clock.getTime());
  if (rowCount === 0) throw new AppError('logExportEmpty', 'filter must include at least one log entry');
  const buildRow = createRowBuilder(translator.t);

  const table: LogTable = {
    translator,
    paper,
    description: describeLogScope(translator, filter, query),
    rowCount,
    async forEachChunk(limit, writeRows) {
      let cursor: LogEntry | undefined;
      for (let rowIndex = 0; rowIndex < rowCount; rowIndex += limit) {
        const entries = listOldestLogEntries(database, filter, { cursor, limit });
        cursor = entries.at(-1);
        await writeRows(entries.map(buildRow), rowIndex);
        await completeStep(control, rowIndex + entries.length, rowCount);
      }
    },
  };

  // The progress sheet renders before a writer evaluates its library.
  await completeStep(control, 0, rowCount);
  const { mimeType, writeFile } = FILE_TYPES[format];
  const title = `${translator.t('log.export.documentTitle')} ${toCalendarDate(clock.getTime())}`;
  return createOutputFile(context, { fileName: buildFileName(title, format), mimeType }, (uri) =>
    writeFile(context, table, uri),
  );
}
