import {
  assertFeatureAllowed,
  getEffectiveSerialFormat,
  isFeatureAllowed,
  isProActive,
  PRO_FEATURES,
} from '../../src/domain/pro';
import { DEFAULT_SETTINGS, type Settings } from '../../src/domain/settings';

const NOW = new Date('2027-03-15T12:00:00Z');
const CUSTOM_FORMAT = { prefix: 'MS/', suffix: '/A', yearDigits: 2, width: 3 } as const;
const FREE: Settings = { ...DEFAULT_SETTINGS, nextBatchUses: 1, serialFormat: CUSTOM_FORMAT };
const SUBSCRIBED: Settings = { ...FREE, proEntitlement: 'monthly', proExpiresAt: '2027-04-01T00:00:00Z' };
const EXPIRED: Settings = { ...SUBSCRIBED, proExpiresAt: '2027-03-01T00:00:00Z' };

test('Pro gates exactly three features', () => {
  expect(PRO_FEATURES).toEqual(['fullLogExport', 'nextBatch', 'customSerialText']);
});

test('a subscription is inactive from the instant of proExpiresAt', () => {
  expect(isProActive(SUBSCRIBED, new Date('2027-04-01T00:00:00Z'))).toBe(false);
});

test('a lifetime plan never expires', () => {
  expect(isProActive({ ...FREE, proEntitlement: 'lifetime' }, new Date('2099-01-01'))).toBe(true);
});

describe.each(PRO_FEATURES)('%s', (feature) => {
  test('is allowed with an active plan', () => {
    expect(isFeatureAllowed(feature, SUBSCRIBED, NOW)).toBe(true);
  });

  test('is refused after expiry', () => {
    expect(isFeatureAllowed(feature, EXPIRED, NOW)).toBe(false);
  });

  test('throws proRequired without a plan', () => {
    expect(() => assertFeatureAllowed(feature, FREE, NOW)).toThrow(
      expect.objectContaining({ code: 'proRequired' }),
    );
  });
});

test('the first next batch is free', () => {
  expect(isFeatureAllowed('nextBatch', DEFAULT_SETTINGS, NOW)).toBe(true);
});

test('the stored serial format applies with an active plan', () => {
  expect(getEffectiveSerialFormat(SUBSCRIBED, NOW)).toEqual(CUSTOM_FORMAT);
});

test('expiry resets only the prefix and the suffix of new serials', () => {
  expect(getEffectiveSerialFormat(EXPIRED, NOW)).toEqual({
    prefix: 'No. ',
    suffix: '',
    yearDigits: 2,
    width: 3,
  });
});
