// What can be known of a native build without a platform SDK: its modules' versions, and the projects that Expo writes.
import configPlugins from 'expo/config-plugins.js';
import assert from 'node:assert/strict';
import { cpSync, existsSync, readFileSync, rmSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import semver from 'semver';
import { ROOT, run } from './steps.mjs';

const { AndroidConfig, XML } = configPlugins;
const { default: plist } = createRequire(import.meta.url)('@expo/plist');

// Expo asks for ~55.0.25, which could not be installed from the registry. This excuses that one release.
const BEHIND = ['expo-sharing@55.0.24'];
const PERMISSIONS = ['ACCESS_NETWORK_STATE', 'INTERNET', 'POST_NOTIFICATIONS', 'VIBRATE'];
const LANGUAGES = ['en', 'de'];
const SCHEME = 'rehabsport';

// A copy, since prebuild edits package.json and would replace a developer's own native folders.
const COPY = 'frontend/dist/prebuild';

/** @param {string} path */
const read = (path) => readFileSync(join(ROOT, path), 'utf8');

const expected = JSON.parse(read('node_modules/expo/bundledNativeModules.json'));
const modules = Object.keys(expected).filter((name) => existsSync(join(ROOT, 'node_modules', name)));

function checkVersions() {
  const others = modules.flatMap((name) => {
    const { version } = JSON.parse(read(`node_modules/${name}/package.json`));
    return semver.satisfies(version, expected[name]) ? [] : `${name}@${version}`;
  });
  assert.deepEqual(others, BEHIND);
}

function prebuild() {
  rmSync(join(ROOT, COPY), { recursive: true, force: true });
  for (const name of ['package.json', 'app.config.ts', 'assets', 'plugins'])
    cpSync(join(ROOT, 'frontend', name), join(ROOT, COPY, name), { recursive: true });
  run('node ../../../scripts/expo.mjs prebuild --no-install', { cwd: COPY });
}

async function checkAndroid() {
  const main = join(ROOT, COPY, 'android/app/src/main');
  const own = await AndroidConfig.Manifest.readAndroidManifestAsync(join(main, 'AndroidManifest.xml'));

  // A build adds what each module asks for, less what the app removes.
  const asked = [...(own.manifest['uses-permission'] ?? [])];
  for (const name of modules) {
    const path = join(ROOT, 'node_modules', name, 'android/src/main/AndroidManifest.xml');
    const { manifest } = existsSync(path) ? /** @type {typeof own} */ (await XML.readXMLAsync({ path })) : {};
    asked.push(...(manifest?.['uses-permission'] ?? []));
  }
  const granted = new Set(asked.map(({ $ }) => $['android:name']));
  for (const { $ } of asked) if ($['tools:node'] === 'remove') granted.delete($['android:name']);
  assert.deepEqual(
    [...granted].sort(),
    PERMISSIONS.map((name) => `android.permission.${name}`),
  );

  const { $: application } = AndroidConfig.Manifest.getMainApplicationOrThrow(own);
  assert.equal(application['android:allowBackup'], 'false');
  assert.equal(application['android:usesCleartextTraffic'], undefined);
  assert.equal(application['android:networkSecurityConfig'], undefined);
  assert.equal(
    AndroidConfig.Manifest.getMainApplicationMetaDataValue(own, 'firebase_messaging_auto_init_enabled'),
    'false',
  );
  assert.deepEqual(AndroidConfig.Scheme.getSchemesFromManifest(own), [SCHEME]);
  assert.deepEqual(
    readFileSync(join(main, 'res/xml/locales_config.xml'), 'utf8').match(/(?<=name=")[^"]+/g),
    LANGUAGES,
  );
}

function checkIos() {
  const info = plist.parse(read(`${COPY}/ios/Rehasport/Info.plist`));
  assert.deepEqual(
    Object.keys(info).filter((key) => /UsageDescription$|^UIBackgroundModes$|^UIFileSharing/.test(key)),
    [],
  );
  assert.deepEqual(
    { ...info.NSAppTransportSecurity },
    { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
  );
  assert.equal(info.CFBundleURLTypes[0].CFBundleURLSchemes[0], SCHEME);
  assert.deepEqual(info.CFBundleLocalizations, LANGUAGES);
}

checkVersions();
prebuild();
await checkAndroid();
checkIos();
rmSync(join(ROOT, COPY), { recursive: true });
console.log(
  `Both native projects are as expected, and ${modules.length} modules have Expo's versions, but for ${BEHIND}.`,
);
