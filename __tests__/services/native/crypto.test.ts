import { createNativeCrypto } from '../../../src/services/native/crypto';

const mockOnQuickCryptoLoad = jest.fn();
jest.mock('react-native-get-random-values', () => ({}));
jest.mock('react-native-quick-crypto', () => {
  mockOnQuickCryptoLoad();
  return jest.requireActual('node:crypto');
});

test('creating the service does not evaluate quick-crypto', () => {
  jest.resetModules();
  mockOnQuickCryptoLoad.mockClear();

  require('../../../src/services/native/crypto').createNativeCrypto();

  expect(mockOnQuickCryptoLoad).not.toHaveBeenCalled();
});

test('hashes consecutive views as one message', () => {
  const bytes = Buffer.from('-abc-');
  const hash = createNativeCrypto().createSha256();

  hash.update(bytes.subarray(1, 2));
  hash.update(bytes.subarray(2, 4));

  expect(hash.getHexDigest()).toBe(
    'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  );
});

test('draws integers from min up to but excluding max', () => {
  const { getRandomInteger } = createNativeCrypto();

  const values = new Set(Array.from({ length: 200 }, () => getRandomInteger(10, 12)));

  expect([...values].sort()).toEqual([10, 11]);
});

test('creates a version 4 UUID', () => {
  expect(createNativeCrypto().createUuid()).toMatch(/^[0-9a-f]{8}-[0-9a-f]{4}-4[0-9a-f-]{21}$/);
});
