import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findAll, inMobile, read, requireInMobile } from './project.js';

const babel = requireInMobile('@babel/core');
const { assertShippable } = requireInMobile('./scripts/shippable.js');

const manifest = read('android/app/src/main/AndroidManifest.xml');
const infoPlist = read('ios/Otobanko/Info.plist');

function compileSettings(envName, apiUrl) {
  process.env.API_URL = apiUrl;
  return babel.transformFileSync(inMobile('src/config/env.js'), {
    cwd: inMobile(),
    envName,
  }).code;
}

test('a build holds the address that it was given', () => {
  assert.match(
    compileSettings('production', 'https://api.example.com/'),
    /"https:\/\/api\.example\.com"/,
  );
  assert.match(
    compileSettings('production', 'https://example.org/api'),
    /"https:\/\/example\.org\/api"/,
  );
});

test('a debug build reaches the development server by default', () => {
  assert.match(compileSettings('development', ''), /"http:\/\/localhost:3000"/);
});

test('a release refuses to build without a plain https address', () => {
  for (const apiUrl of [
    '',
    'api.example.com',
    'http://api.example.com',
    'https://api.example.com/?v=1',
  ]) {
    assert.throws(
      () => compileSettings('production', apiUrl),
      /API_URL must be the server's https address/,
    );
  }
});

test('Metro keeps a cache for each address', () => {
  const versions = ['https://example.com', 'https://example.org'].map(
    apiUrl => {
      process.env.API_URL = apiUrl;
      delete requireInMobile.cache[inMobile('metro.config.js')];
      return requireInMobile('./metro.config.js').cacheVersion;
    },
  );

  assert.notEqual(...versions);
});

test('a bundle that holds a stand-in or a test is refused', () => {
  assertShippable([inMobile('index.js'), inMobile('src/device/storage.js')]);
  for (const file of [
    '../dev/fake-api/index.js',
    '../test/native/project.js',
  ]) {
    assert.throws(() => assertShippable([inMobile(file)]), /must not hold/);
  }
});

test('an Android release is signed with the builder’s key alone', () => {
  const gradle = read('android/app/build.gradle');

  assert.deepEqual(findAll(/signingConfigs\.(\w+)/g, gradle), ['release']);
  assert.doesNotMatch(gradle, /(store|key)Password ["']/);
});

test('a release allows no cleartext traffic', () => {
  assert.match(manifest, /usesCleartextTraffic="\$\{usesCleartextTraffic\}"/);
  assert.deepEqual(findAll(/NSAllows\w+<\/key>\s*<(\w+)/g, infoPlist), [
    'false',
    'false',
  ]);
});

test('what the app stores stays out of backups', () => {
  assert.match(manifest, /allowBackup="false"/);
  assert.match(manifest, /dataExtractionRules="@xml\/data_extraction_rules"/);
  assert.match(
    read('ios/Otobanko/AppDelegate.swift'),
    /isExcludedFromBackup = true/,
  );
});

test('the app asks for the network and nothing else', () => {
  assert.deepEqual(findAll(/permission\.(\w+)" \/>/g, manifest), ['INTERNET']);
  assert.doesNotMatch(infoPlist, /UsageDescription/);
});
