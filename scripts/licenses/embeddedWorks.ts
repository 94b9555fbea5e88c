import { createStandardSource, readFileSource, type LicenseSource } from './licenseSources';

const QUICK_CRYPTO_DEPENDENCIES = 'node_modules/react-native-quick-crypto/deps';

/** Fonts, and the instrument samples in the videos' music. */
export function readMediaSources(): LicenseSource[] {
  return [
    readFileSource('Jua', 'OFL-1.1', 'node_modules/@expo-google-fonts/jua/LICENSE_FONT'),
    readFileSource('Pretendard', 'OFL-1.1', 'node_modules/pretendard/dist/LICENSE.txt'),
    createStandardSource('Ionicons', 'MIT', '2015-present Ionic (http://ionic.io/)'),
    createStandardSource('FluidR3 GM SoundFont', 'MIT', '2000-2002, 2008 Frank Wen'),
  ];
}

/** Native libraries that arrive through Maven, CocoaPods or a package's own sources. */
export function readNativeLibrarySources(): LicenseSource[] {
  return [
    createStandardSource('AndroidX, Media3', 'Apache-2.0', 'The Android Open Source Project'),
    createStandardSource('BLAKE3', 'Apache-2.0', "Jack O'Connor and Samuel Neves"),
    createStandardSource('double-conversion', 'BSD-3-Clause', 'the V8 project authors'),
    createStandardSource('fast_float', 'MIT', 'The fast_float authors'),
    createStandardSource('fmt', 'MIT', 'Victor Zverovich and {fmt} contributors'),
    createStandardSource('Folly, fbjni, SoLoader', 'Apache-2.0', 'Meta Platforms, Inc.'),
    createStandardSource('glog', 'BSD-3-Clause', 'Google Inc.'),
    createStandardSource('Guava', 'Apache-2.0', 'The Guava Authors'),
    createStandardSource('Hermes, Yoga, Fresco', 'MIT', 'Meta Platforms, Inc. and affiliates'),
    createStandardSource('Kotlin', 'Apache-2.0', 'JetBrains s.r.o.'),
    createStandardSource('libwebp', 'BSD-3-Clause', 'Google Inc.'),
    createStandardSource('Material Components', 'Apache-2.0', 'The Android Open Source Project'),
    readFileSource('ncrypto', 'MIT', `${QUICK_CRYPTO_DEPENDENCIES}/ncrypto/LICENSE`),
    createStandardSource('OkHttp, Okio', 'Apache-2.0', 'Square, Inc.'),
    createStandardSource('OpenSSL', 'Apache-2.0', 'The OpenSSL Project Authors'),
    readFileSource('simdutf', 'MIT', `${QUICK_CRYPTO_DEPENDENCIES}/simdutf/LICENSE-MIT`),
  ];
}
