import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { isAvailableAsync, sendSMSAsync } from 'expo-sms';
import { Platform, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { deviceFileStore } from '../../src/platform/fileStore';
import { deviceMessageComposer } from '../../src/platform/messageComposer';
import { createDevicePrinter } from '../../src/platform/printer';
import { deviceShareSheet } from '../../src/platform/shareSheet';
import { createDeviceViewCapturer } from '../../src/platform/viewCapturer';
import { disk, resetDisk } from '../fakes/expo/fileSystem';

jest.mock('expo-file-system', () => require('../fakes/expo/fileSystem'));
jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-sms', () => ({ isAvailableAsync: jest.fn(), sendSMSAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const OUTPUT_URI = 'file:///data/cache/exports/Ada.pdf';
const OUTPUT_FILE = { uri: OUTPUT_URI, fileName: 'Ada.pdf', mimeType: 'application/pdf' };

beforeEach(() => {
  jest.clearAllMocks();
  resetDisk();
});

describe('the device printer', () => {
  const HTML = '<head></head><p>Ada</p>';
  const OPTIONS = { page: { width: 842, height: 595 }, outputUri: OUTPUT_URI };
  const printer = createDevicePrinter(deviceFileStore);

  function startHangingPrint(): Promise<unknown> {
    jest.mocked(printToFileAsync).mockReturnValueOnce(new Promise(() => {}));
    return printer.printToPdf(HTML, OPTIONS).catch((error: Error) => error.message);
  }

  beforeEach(() => {
    jest.useFakeTimers();
    jest.mocked(printToFileAsync).mockImplementation(async () => {
      const uri = 'file:///data/cache/Print/1.pdf';
      disk.files.set(uri, Buffer.from('%PDF'));
      return { uri, numberOfPages: 1 };
    });
  });
  afterEach(() => jest.useRealTimers());

  test('moves the PDF to outputUri', async () => {
    await printer.printToPdf(HTML, OPTIONS);

    expect([...disk.files.keys()]).toEqual([OUTPUT_URI]);
  });

  test('passes the margin as an option on iOS and as a page rule on Android', async () => {
    await printer.printToPdf(HTML, { ...OPTIONS, margin: 36 });

    expect(printToFileAsync).toHaveBeenCalledWith({
      width: 842,
      height: 595,
      ...Platform.select<object>({
        ios: {
          html: '<head><style>@page { margin: 0pt; }</style></head><p>Ada</p>',
          margins: { top: 36, right: 36, bottom: 36, left: 36 },
        },
        android: { html: '<head><style>@page { margin: 36pt; }</style></head><p>Ada</p>', textZoom: 100 },
      }),
    });
  });

  test('rejects a call that exceeds the timeout', async () => {
    const errorMessage = startHangingPrint();

    await jest.advanceTimersByTimeAsync(120_000);

    expect(await errorMessage).toBe('printToFileAsync exceeded its timeout of 120 seconds');
  });

  test('starts a call only after the previous one has settled', async () => {
    const results = Promise.all([startHangingPrint(), printer.printToPdf(HTML, OPTIONS)]);
    await jest.advanceTimersByTimeAsync(119_000);
    expect(printToFileAsync).toHaveBeenCalledTimes(1);

    await jest.advanceTimersByTimeAsync(1000);
    await results;

    expect(printToFileAsync).toHaveBeenCalledTimes(2);
  });

  test('opens the print dialog in the orientation of the page', async () => {
    await printer.openPrintDialog(OUTPUT_URI, OPTIONS.page);

    expect(printAsync).toHaveBeenCalledWith({ uri: OUTPUT_URI, orientation: 'landscape' });
  });

  test('resolves when the print dialog is cancelled', async () => {
    jest.mocked(printAsync).mockRejectedValueOnce(new Error('Printing did not complete'));

    await expect(printer.openPrintDialog(OUTPUT_URI, OPTIONS.page)).resolves.toBeUndefined();
  });

  test('rejects when the print dialog fails', async () => {
    jest.mocked(printAsync).mockRejectedValueOnce(new Error('Invalid URL'));

    await expect(printer.openPrintDialog(OUTPUT_URI, OPTIONS.page)).rejects.toThrow('Invalid URL');
  });
});

describe('the device view capturer', () => {
  beforeEach(async () => {
    disk.files.set('file:///tmp/1.png', Buffer.from('PNG'));
    jest.mocked(captureRef).mockResolvedValue(Platform.OS === 'ios' ? '/tmp/1.png' : 'file:///tmp/1.png');
    const options = { width: 3508, height: 2480, format: 'png', outputUri: OUTPUT_URI } as const;
    await createDeviceViewCapturer(deviceFileStore).captureView({} as View, options);
  });

  test('passes the pixel size on Android only', () => {
    expect(jest.mocked(captureRef).mock.lastCall?.[1]).toEqual({
      format: 'png',
      quality: 0.92,
      result: 'tmpfile',
      ...Platform.select<object>({
        ios: { useRenderInContext: true },
        android: { width: 3508, height: 2480 },
      }),
    });
  });

  test('moves the capture to outputUri', () => {
    expect([...disk.files.keys()]).toEqual([OUTPUT_URI]);
  });
});

describe('deviceMessageComposer', () => {
  const MESSAGE = { phone: '07700900001', body: 'Well done', attachment: OUTPUT_FILE };

  beforeEach(() => jest.mocked(sendSMSAsync).mockResolvedValue({ result: 'unknown' }));

  test('attaches a file URI on iOS and a content URI on Android', async () => {
    await deviceMessageComposer.composeMessage(MESSAGE);

    const uri = Platform.select({ ios: OUTPUT_URI, android: 'content://provider/cache/exports/Ada.pdf' });
    expect(sendSMSAsync).toHaveBeenCalledWith(['07700900001'], 'Well done', {
      attachments: { uri, mimeType: 'application/pdf', filename: 'Ada.pdf' },
    });
  });

  test('passes no address for a message without a phone number', async () => {
    await deviceMessageComposer.composeMessage({ ...MESSAGE, phone: null });

    expect(jest.mocked(sendSMSAsync).mock.lastCall?.[0]).toEqual([]);
  });

  test('resolves to the result of the composer', async () => {
    expect(await deviceMessageComposer.composeMessage(MESSAGE)).toBe('unknown');
  });

  test('is unavailable when the availability check fails', async () => {
    jest.mocked(isAvailableAsync).mockRejectedValue(new Error('No context'));

    expect(await deviceMessageComposer.isAvailable()).toBe(false);
  });
});

test('deviceShareSheet passes the MIME type and anchors the sheet at the centre of the window', async () => {
  await deviceShareSheet.shareFile(OUTPUT_FILE);

  expect(shareAsync).toHaveBeenCalledWith(OUTPUT_URI, {
    mimeType: 'application/pdf',
    anchor: { x: 375, y: 667 },
  });
});
