import { act, fireEvent, fireEventAsync, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { updateSettings } from '../../src/db/settingsRepository';
import { buildRecipient } from '../support/factories';
import { listStatuses, renderBatch } from '../support/renderBatch';
import { pressButton, openTab, chooseOption, enterText } from '../support/screenActions';

async function pressWhenEnabled(name: string): Promise<void> {
  await fireEventAsync.press(await screen.findByRole('button', { name, disabled: false }));
}

async function swipeToNextName(): Promise<void> {
  await act(async () => {
    fireGestureHandler(getByGestureTestId('ceremony-swipe'), [
      { state: State.ACTIVE },
      { state: State.END, translationX: -120 },
    ]);
  });
}

test('check 6: marking all 3 recipients delivered shows 3 / 3 and puts the dates in the log', async () => {
  await renderBatch(3);
  await pressButton('Send in order');

  for (let count = 0; count < 3; count += 1) await pressWhenEnabled('Mark delivered');
  await pressWhenEnabled('Done');

  expect(await screen.findByText('3 / 3')).toBeOnTheScreen();
  await pressButton('Back');
  await openTab('Log');
  expect(await screen.findAllByText(/Delivered 15 Mar/)).toHaveLength(3);
});

test('check 7: two swipes in Ceremony show the third name in large type', async () => {
  await renderBatch(3);
  await pressButton('Ceremony');

  await swipeToNextName();
  await swipeToNextName();

  expect(await screen.findByRole('heading', { name: 'Chloe Nguyen, Year 6' })).toBeOnTheScreen();
  expect(StyleSheet.flatten(screen.getByText('Nguyen').props.style).fontSize).toBeGreaterThan(72);
});

test('check 9: a second Next batch without Pro opens the paywall and creates no batch', async () => {
  const { database } = await renderBatch(3, (context) =>
    updateSettings(context.database, { nextBatchUses: 1 }),
  );

  await pressButton('Next batch');

  expect(await screen.findByRole('heading', { name: 'Conferra Pro' })).toBeOnTheScreen();
  expect(database.selectRows('SELECT title FROM batches')).toEqual([{ title: 'Spring awards' }]);
});

test('Ceremony keeps the display awake and allows landscape until it closes', async () => {
  const { display } = await renderBatch(1);

  await pressButton('Ceremony');
  expect(display).toMatchObject({ isKeptAwake: true, isLandscapeAllowed: true });

  await pressButton('Close');
  expect(display).toMatchObject({ isKeptAwake: false, isLandscapeAllowed: false });
});

describe('Send in order', () => {
  test('Text uses the number, the name and the file of the recipient on screen', async () => {
    const { messageComposer } = await renderBatch(2);
    await pressButton('Send in order');
    await pressButton(/^Message/);
    await enterText('Message', 'Well done, {name}!');
    await pressButton('Save');
    await chooseOption('PDF');
    await pressWhenEnabled('Skip');

    await pressButton('Text');

    await screen.findByText('Sent');
    expect(messageComposer.messages).toMatchObject([
      {
        phone: '07700900002',
        body: 'Well done, Ben Carter!',
        attachment: { fileName: 'No. 2027-0002 Ben Carter.pdf' },
      },
    ]);
  });

  test.each([
    ['Mark delivered', ['delivered', 'saved']],
    ['Skip', ['skipped', 'saved']],
  ])('a double tap on %s acts on one recipient', async (name, expectedStatuses) => {
    const context = await renderBatch(2);
    await pressButton('Send in order');
    const button = await screen.findByRole('button', { name, disabled: false });

    // The first press is synchronous, so the cooldown cannot end before the second.
    fireEvent.press(button);
    expect(button).toBeDisabled();
    await act(async () => fireEvent.press(button));

    expect(listStatuses(context)).toEqual(expectedStatuses);
  });

  test('a file in preparation is not shared once the next recipient is on screen', async () => {
    const { shareSheet } = await renderBatch(2);
    await pressButton('Send in order');
    const skipButton = await screen.findByRole('button', { name: 'Skip', disabled: false });

    await act(async () => {
      fireEvent.press(screen.getByRole('button', { name: 'Share' }));
      fireEvent.press(skipButton);
    });
    await pressWhenEnabled('Share');

    await screen.findByText('Sent');
    expect(shareSheet.sharedFiles).toMatchObject([{ fileName: 'No. 2027-0002 Ben Carter.jpg' }]);
  });

  test('Undo takes the delivery back and returns to that recipient', async () => {
    const context = await renderBatch(1);
    await pressButton('Send in order');
    await pressWhenEnabled('Mark delivered');

    await pressWhenEnabled('Undo');

    expect(screen.getByRole('heading', { name: 'Amara Okafor' })).toBeOnTheScreen();
    expect(listStatuses(context)).toEqual(['saved']);
  });

  test('the summary leads back to the skipped recipient', async () => {
    await renderBatch(2);
    await pressButton('Send in order');
    await pressWhenEnabled('Mark delivered');
    await pressWhenEnabled('Skip');

    await pressWhenEnabled('Go back to 1 skipped');

    expect(screen.getByRole('heading', { name: 'Ben Carter' })).toBeOnTheScreen();
  });

  test.each([
    ['a phone number', null, true],
    ['SMS support', '07700900001', false],
  ])('only Share is offered without %s', async (_, phone, canText) => {
    await renderBatch([buildRecipient({ phone })], ({ messageComposer }) =>
      messageComposer.setAvailable(canText),
    );

    await pressButton('Send in order');

    expect(screen.getByRole('button', { name: 'Share' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Text' })).toBeNull();
  });
});
