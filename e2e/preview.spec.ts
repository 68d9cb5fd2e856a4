import {
  expect,
  openApp,
  readPdfPageCount,
  readPdfPageSize,
  readPdfText,
  reloadApp,
  setSwitches,
  test,
} from './support';

const A4_LANDSCAPE = { width: 842, height: 595 };

test('the print endpoint answers with a PDF of the requested size and selectable text', async ({
  request,
}) => {
  const response = await request.post('/print', {
    data: { html: '<p>Amara Okafor</p>', page: A4_LANDSCAPE },
  });

  const pdf = await response.body();
  expect(readPdfPageCount(pdf)).toBe(1);
  expect(readPdfPageSize(pdf)).toEqual({ width: 842, height: 595 });
  expect(readPdfText(pdf).trim()).toBe('Amara Okafor');
});

test('the print endpoint runs no script', async ({ request }) => {
  const html = '<p>Static</p><script>document.write("Scripted")</script>';

  const response = await request.post('/print', { data: { html, page: A4_LANDSCAPE } });

  expect(readPdfText(await response.body()).trim()).toBe('Static');
});

test('the print endpoint refuses a request that is not JSON', async ({ request }) => {
  const response = await request.post('/print', { form: { html: '<p>Form</p>' } });

  expect(response.status()).toBe(403);
});

test('the preview keeps its data across a reload', async ({ page }) => {
  await openApp(page, { sampleData: 'small' });
  await setSwitches(page, { sampleData: 'none' });

  await reloadApp(page);

  await expect(page.getByText('Year 6 awards')).toBeVisible();
});
