// The libraries that Gradle and CocoaPods link into the app and that are no npm package. Compare
// this list with the dependencies' build.gradle and podspec files when one of them changes.

const META = 'Meta Platforms, Inc. and affiliates';

/** `holder` fills in the copyright line of the licences that have one. */
export const NATIVE_LIBRARIES = [
  // React Native
  { name: 'Boost', licence: 'BSL-1.0' },
  { name: 'double-conversion', licence: 'BSD-3-Clause', holder: 'the V8 project authors' },
  { name: 'fast_float', licence: 'MIT', holder: 'The fast_float authors' },
  { name: 'fbjni', licence: 'Apache-2.0' },
  { name: 'fmt', licence: 'MIT', holder: 'Victor Zverovich and {fmt} contributors' },
  { name: 'Folly', licence: 'Apache-2.0' },
  { name: 'Fresco', licence: 'MIT', holder: META },
  { name: 'glog', licence: 'BSD-3-Clause', holder: 'Google Inc' },
  { name: 'Hermes', licence: 'MIT', holder: META },
  { name: 'OkHttp and Okio', licence: 'Apache-2.0' },
  { name: 'Public Suffix List (publicsuffix.org), in OkHttp', licence: 'MPL-2.0' },
  { name: 'SoLoader', licence: 'Apache-2.0' },
  { name: 'Yoga', licence: 'MIT', holder: META },
  // Expo's modules and react-native-screens
  { name: 'AndroidX', licence: 'Apache-2.0' },
  { name: 'Apache Commons Codec and IO', licence: 'Apache-2.0' },
  { name: 'Brotli', licence: 'MIT', holder: 'the Brotli Authors' },
  { name: 'Firebase Messaging', licence: 'Apache-2.0' },
  { name: 'Kotlin and kotlinx.coroutines', licence: 'Apache-2.0' },
  { name: 'Material Components for Android', licence: 'Apache-2.0' },
  { name: 'Pika', licence: 'MIT', holder: 'the Pika authors' },
  { name: 'ShortcutBadger', licence: 'Apache-2.0' },
  {
    name: 'ThreeTen Backport, in Kotlin',
    licence: 'BSD-3-Clause',
    holder: '2007-present, Stephen Colebourne & Michael Nascimento Santos',
  },
  { name: 'Zstandard', licence: 'BSD-3-Clause', holder: META },
  { name: 'zstd-kmp', licence: 'Apache-2.0' },
  // react-native-quick-crypto
  { name: 'BLAKE3', licence: 'Apache-2.0' },
  { name: 'fastpbkdf2', licence: 'CC0-1.0' },
  { name: 'ncrypto', licence: 'MIT', holder: 'Node.js' },
  { name: 'OpenSSL', licence: 'Apache-2.0' },
  { name: 'simdutf', licence: 'Apache-2.0' },
];
