import { fireEventAsync, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import type { FakeStoreState } from '../../dev/fakes/fakeBilling';
import { getSettings, updateSettings } from '../../src/db/settingsRepository';
import type { Settings } from '../../src/domain/settings';
import { previewSerial } from '../../src/services/serials';
import { createTestContext, type TestContext } from '../support/createTestContext';
import { renderApp } from '../support/renderApp';
import { pressButton, openTab, chooseOption, enterText, changeAppState } from '../support/screenActions';

async function openSettings(
  storeState: Partial<FakeStoreState> = {},
  settings: Partial<Settings> = {},
): Promise<TestContext> {
  const context = createTestContext();
  context.store.setState(storeState);
  updateSettings(context.database, settings);
  await renderApp(context);
  await openTab('Settings');
  return context;
}

beforeEach(() => jest.mocked(AppState.addEventListener).mockClear());

describe('Settings', () => {
  test('the default organization row shows the saved text', async () => {
    await openSettings();

    await pressButton('Default organization');
    await enterText('Organization', 'Maple School');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Default organization' })).toHaveTextContent(/Maple School/);
  });

  test.each([
    ['Paper size', 'US Letter', { paper: 'letter' }],
    ['Appearance', 'Dark', { appearance: 'dark' }],
    ['Language', 'Deutsch', { language: 'de' }],
    ['Language', 'Device language', { language: null }],
  ])('%s stores the option %s', async (row, option, expected) => {
    const { database } = await openSettings({}, { language: 'en' });

    await pressButton(row);
    await chooseOption(option);

    expect(getSettings(database)).toMatchObject(expected);
  });

  test('the saved plan shows while the store does not respond', async () => {
    await openSettings({ storeResponse: 'never' }, { proEntitlement: 'lifetime' });

    expect(screen.getByRole('button', { name: 'Conferra Pro' })).toHaveTextContent(/Lifetime.*Active/);
  });

  test('Restore purchases says when there is nothing to restore', async () => {
    await openSettings();

    await pressButton('Restore purchases');

    expect(await screen.findByText('This store account has no active Pro purchase.')).toBeOnTheScreen();
  });

  test('Licences shows the licence text of a font', async () => {
    await openSettings();

    await pressButton('Licences');
    await fireEventAsync.changeText(screen.getByPlaceholderText('Search licences'), 'great vibes');
    await pressButton('@expo-google-fonts/great-vibes');

    expect(await screen.findByText(/The Great Vibes Pro Project Authors/)).toBeOnTheScreen();
  });
});

describe('Paywall', () => {
  test('it states the renewal terms of the selected plan', async () => {
    await openSettings();

    await pressButton('Conferra Pro');
    await chooseOption('Monthly');

    expect(screen.getByText(/^Renews automatically at \$2\.99 a month/)).toBeOnTheScreen();
  });

  test.each([
    ['normal', /Pro is ready to use/],
    ['pending', /Your purchase is pending/],
    ['cancelled', /Purchase cancelled/],
    ['refused', /The store declined/],
  ] as const)('it reports a purchase with storeResponse %s', async (storeResponse, expectedText) => {
    const { store } = await openSettings();
    await pressButton('Conferra Pro');
    store.setState({ storeResponse });

    await pressButton('Continue');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('a pending purchase disables a second one', async () => {
    await openSettings({ storeResponse: 'pending' });
    await pressButton('Conferra Pro');

    await pressButton('Continue');

    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });

  test('Try again loads the prices once the store is reachable', async () => {
    const { store } = await openSettings({ storeResponse: 'unreachable' });
    await pressButton('Conferra Pro');
    store.setState({ storeResponse: 'normal' });

    await pressButton('Try again');

    expect(await screen.findByText('$49.99')).toBeOnTheScreen();
  });

  test('a payment that completes in the background activates Pro on resume', async () => {
    const { store } = await openSettings();
    await pressButton('Conferra Pro');
    store.setState({ ownedPlan: 'yearly' });

    await changeAppState('active');

    expect(await screen.findByRole('button', { name: 'Manage subscription' })).toBeOnTheScreen();
  });

  test('it says that an expired plan has ended', async () => {
    await openSettings({ ownedPlan: 'expired' });

    await pressButton('Conferra Pro');

    expect(await screen.findByText('Your Pro plan has ended')).toBeOnTheScreen();
  });
});

describe('Serial format', () => {
  test('without Pro, the prefix opens the paywall with its reason', async () => {
    await openSettings();

    await pressButton('Serial format');
    await pressButton('Prefix and suffix');

    expect(await screen.findByText('Your own prefix or suffix needs Pro.')).toBeOnTheScreen();
  });

  test('with Pro, the example follows the typed prefix', async () => {
    await openSettings({ ownedPlan: 'lifetime' });

    await pressButton('Serial format');
    await enterText('Prefix', 'MS/');

    expect(screen.getByText('MS/2027-0001')).toBeOnTheScreen();
  });

  test('a lower next number shows the valid range', async () => {
    await openSettings();

    await pressButton('Serial format');
    await enterText('Next number', '0');

    expect(screen.getByText('Enter a whole number from 1 to 999999.')).toBeOnTheScreen();
  });

  test.each([
    ['Skip ahead', 'No. 2027-0120'],
    ['Cancel', 'No. 2027-0001'],
  ])('answering %s to a raised number makes the next serial %s', async (answer, expectedSerial) => {
    const { database, clock } = await openSettings();
    await pressButton('Serial format');
    await enterText('Next number', '120');
    await pressButton('Save');

    await pressButton(answer);

    expect(previewSerial(database, clock.getTime())).toBe(expectedSerial);
  });
});
