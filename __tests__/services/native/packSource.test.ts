import { TurboModuleRegistry } from 'react-native';
import { createHttpPackSource } from '../../../src/services/httpPackSource';
import { createNativePackSource } from '../../../src/services/native/packSource';

jest.mock('../../../src/services/httpPackSource', () => ({ createHttpPackSource: jest.fn() }));

function getHostConfig({ isDebug, url }: { isDebug: boolean; url: string }) {
  Object.assign(globalThis, { __DEV__: isDebug });
  process.env.EXPO_PUBLIC_PACK_HOST_URL = url;
  createNativePackSource();
  return jest.mocked(createHttpPackSource).mock.lastCall?.[0];
}

afterEach(() => {
  Object.assign(globalThis, { __DEV__: true });
  delete process.env.EXPO_PUBLIC_PACK_HOST_URL;
  jest.restoreAllMocks();
});

test("a debug build uses Metro's computer by default", () => {
  const getConstants = () => ({ scriptURL: 'http://laptop.test:8081/index.bundle?dev=true' });
  jest.spyOn(TurboModuleRegistry, 'getEnforcing').mockReturnValueOnce({ getConstants });

  expect(getHostConfig({ isDebug: true, url: '' })?.baseURL).toBe('http://laptop.test:8787');
});

test.each([true, false])('a build with isDebug=%p uses the configured URL', isDebug => {
  expect(getHostConfig({ isDebug, url: 'https://packs.test' })?.baseURL).toBe('https://packs.test');
});

test.each(['', 'http://packs.test'])('a release build rejects the URL %p', url => {
  expect(() => getHostConfig({ isDebug: false, url })).toThrow('needs an HTTPS URL');
});

test('every request refuses compression', () => {
  expect(getHostConfig({ isDebug: false, url: 'https://packs.test' })?.headers).toEqual({
    'Accept-Encoding': 'identity',
  });
});
