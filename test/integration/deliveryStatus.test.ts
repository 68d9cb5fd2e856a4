import { getCertificate } from '../../src/db/certificateRepository';
import { getLogEntry } from '../../src/db/logEntryRepository';
import {
  markDelivered,
  markSent,
  markSkipped,
  undoDelivery,
} from '../../src/services/certificate/deliveryStatus';
import { issueCertificate } from '../../src/services/certificate/issueCertificate';
import { createTestDatabase } from '../support/createTestDatabase';
import { buildDraft } from '../support/factories';
import { TEST_TIME } from '../support/testTime';

const STEPS = { markDelivered, markSent, markSkipped, undoDelivery };

test.each([
  [['markSent'], 'sent'],
  [['markSkipped'], 'skipped'],
  [['markSkipped', 'markSent'], 'sent'],
  [['markSent', 'markSkipped'], 'sent'],
  [['markDelivered', 'markSent'], 'delivered'],
  [['markDelivered', 'markSkipped'], 'delivered'],
  [['markDelivered', 'undoDelivery'], 'saved'],
  [['markSent', 'markDelivered', 'undoDelivery'], 'sent'],
])('%j leaves a certificate %s', (stepNames, expectedStatus) => {
  const database = createTestDatabase();
  const { id } = issueCertificate(database, buildDraft(), TEST_TIME);

  stepNames.forEach((stepName) => STEPS[stepName](database, id, TEST_TIME));

  expect(getCertificate(database, id).status).toBe(expectedStatus);
});

test('the log keeps the first delivery time of a certificate that is marked twice', () => {
  const database = createTestDatabase();
  const { id } = issueCertificate(database, buildDraft(), TEST_TIME);

  markDelivered(database, id, new Date('2027-03-16T10:00:00Z'));
  markDelivered(database, id, new Date('2027-04-01T10:00:00Z'));

  expect(getLogEntry(database, id).deliveredAt).toBe('2027-03-16T10:00:00.000Z');
});

test('undoDelivery clears the delivery time in the log', () => {
  const database = createTestDatabase();
  const { id } = issueCertificate(database, buildDraft(), TEST_TIME);
  markDelivered(database, id, TEST_TIME);

  undoDelivery(database, id);

  expect(getLogEntry(database, id).deliveredAt).toBeNull();
});
