import assert from 'node:assert/strict';
import { existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import {
  findAll,
  inMobile,
  reactNative,
  read,
  requireInMobile,
} from './project.js';

test('autolinking lists every native module on both platforms', async () => {
  const { dependencies, project } = JSON.parse(
    (await reactNative('config')).stdout,
  );
  const nativeModules = Object.keys(
    requireInMobile('./package.json').dependencies,
  ).filter(name => existsSync(inMobile('../node_modules', name, 'android')));

  assert.ok(nativeModules.includes('react-native-mmkv'));
  for (const name of nativeModules) {
    const { android, ios } = dependencies[name].platforms;
    assert.ok(android.packageInstance && ios.podspecPath, name);
  }
  assert.equal(project.android.applicationId, 'com.otobanko.app');
});

test('codegen writes the native interfaces', async t => {
  const output = mkdtempSync(path.join(tmpdir(), 'otobanko-codegen-'));
  t.after(() => rmSync(output, { recursive: true }));
  await reactNative('codegen', '--platform=all', `--outputPath=${output}`);

  const files = readdirSync(output, { recursive: true }).map(file =>
    path.basename(file),
  );
  assert.ok(files.includes('RNCWebViewManagerInterface.java'));
  assert.ok(files.includes('RCTAppDependencyProvider.mm'));
});

test('every path that the Gradle files name exists', () => {
  for (const file of ['android/settings.gradle', 'android/app/build.gradle']) {
    const paths = findAll(/["'](\.\.[^"']*)["']/g, read(file));

    assert.notEqual(paths.length, 0);
    assert.deepEqual(
      paths.filter(named => !existsSync(inMobile(file, '..', named))),
      [],
    );
  }
});

test('both platforms get every font', () => {
  const fonts = readdirSync(inMobile('assets/fonts')).filter(file =>
    file.endsWith('.ttf'),
  );
  const registered = findAll(
    /<string>(.+\.ttf)</g,
    read('ios/Otobanko/Info.plist'),
  );
  const copied = findAll(
    /(\S+\.ttf) in Resources \*\/,/g,
    read('ios/Otobanko.xcodeproj/project.pbxproj'),
  );

  assert.deepEqual(copied.sort(), fonts);
  assert.deepEqual(registered.sort(), [...fonts, 'MaterialDesignIcons.ttf']);
  assert.match(
    read('android/app/build.gradle'),
    /assets\.srcDir\("\.\.\/\.\.\/assets"\)/,
  );
});
