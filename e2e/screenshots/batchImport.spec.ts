import { chooseFile, openApp, saveScreenshot, saveScreenshotVariants, setSwitches, test } from '../support';
import { chooseRosterFixture, openNewBatch, pasteRoster } from '../support/batchImport';
import { getButton, pressButton } from '../support/controls';

const FIRST_NAMES = ['Leo', 'Aisha', 'Noah', 'Mei', 'Omar', 'Freya', 'Tomás'];
const LAST_NAMES = ['Martins', 'Khan', 'Becker', 'Tanaka', 'Haddad', 'Lindqvist'];
const BOOKS = ['Matilda', 'The Iron Man', 'Charlotte’s Web'];

function buildRows(rowCount: number): string[][] {
  return Array.from({ length: rowCount }, (_, index) => [
    `${FIRST_NAMES[index % FIRST_NAMES.length]} ${LAST_NAMES[index % LAST_NAMES.length]}`,
    index % 5 < 2 ? '4A' : '4B',
    `07700 ${900114 + index}`,
    BOOKS[index % BOOKS.length],
  ]);
}

function joinRows(rows: string[][]): string {
  return [['Pupil', 'Class', 'Parent mobile', 'Book'], ...rows].map((cells) => cells.join('\t')).join('\n');
}

test('Batch import from a file', async ({ page }) => {
  await openApp(page);
  await openNewBatch(page);
  await saveScreenshotVariants(page, 'import-source');

  for (const [fileName, stateName, message] of [
    ['header-only.csv', 'empty', 'Nothing to import'],
    ['truncated-download.xlsx', 'unreadable', 'File could not be read'],
    ['password-protected.xlsx', 'password', 'password-protected'],
    ['windows-1252-semicolon.csv', 'encoding', 'windows-1252'],
  ]) {
    await chooseRosterFixture(page, fileName);
    await page.getByText(message).waitFor();
    await saveScreenshot(page, `import-${stateName}`);
  }

  await pressButton(page, 'Close');
  await chooseRosterFixture(page, 'first-sheet-empty.xlsx');
  await pressButton(page, 'Sheet: Roster');
  await saveScreenshot(page, 'import-sheets');

  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await saveScreenshot(page, 'import-replace');

  await chooseRosterFixture(page, 'first-and-last-name-columns.csv');
  await page.getByText('Name order').waitFor();
  await saveScreenshot(page, 'import-name-order');

  await pressButton(page, 'Preview 3 certificates');
  await page.getByText('All text fits').waitFor();
  await saveScreenshot(page, 'proof-clear');

  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await pasteRoster(page, 'Class,Phone\n4A,07700 900114');
  await page.getByText('Which column has the names?').waitFor();
  await saveScreenshot(page, 'import-no-name-column');

  await pressButton(page, 'Back');
  await pasteRoster(
    page,
    'Name,Phone\nLeo Martins,\nAisha Khan,4.477E+11\nNoah Becker,123\nLeo Martins,\nTotal: 4,',
  );
  await page.getByText('3 to fix').waitFor();
  await saveScreenshot(page, 'import-problems');

  await pressButton(page, 'See all 3 rows to fix');
  await saveScreenshot(page, 'import-problem-list');

  await getButton(page, 'Fix').first().click();
  await saveScreenshot(page, 'import-fix-row');
});

test('Columns, proof and generation', async ({ page }) => {
  const rows = buildRows(29);
  rows[12][0] = '';
  rows[3][3] = '';
  await openApp(page);
  await openNewBatch(page, 'for reading {Book} from cover to cover.');
  await pasteRoster(page, joinRows(rows));
  await page.getByText('28 ready').waitFor();
  await saveScreenshotVariants(page, 'import-columns');

  await pressButton(page, 'Column “Class”: Group');
  await saveScreenshot(page, 'import-column-role');

  await pressButton(page, 'Close');
  await setSwitches(page, { diskFull: true });
  await pressButton(page, 'Preview 28 certificates');
  await getButton(page, 'Try again').waitFor();
  await saveScreenshot(page, 'proof-error');

  await setSwitches(page, { diskFull: false });
  await pressButton(page, 'Try again');
  await page.getByText('1 certificate needs a look').waitFor();
  await saveScreenshotVariants(page, 'proof');

  await page.getByText('1 certificate needs a look').click();
  await saveScreenshot(page, 'proof-flags');

  await page.getByRole('button', { name: /Mei Tanaka/ }).click();
  await saveScreenshot(page, 'proof-flagged');

  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  const file = { name: 'school.csv', mimeType: 'text/csv', buffer: Buffer.from(joinRows(buildRows(9000))) };
  await chooseFile(page, () => pressButton(page, 'Choose a file'), file);
  await pressButton(page, 'Preview 9000 certificates');
  await page.getByText('Checking every certificate').waitFor();
  await saveScreenshot(page, 'proof-checking');

  await pressButton(page, 'Generate 9000 certificates');
  await pressButton(page, 'I understand');
  await saveScreenshot(page, 'proof-generating');
});
