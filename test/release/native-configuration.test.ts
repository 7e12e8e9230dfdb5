import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

let projectDirectory;

function readGeneratedFile(relativePath) {
  return readFileSync(path.join(projectDirectory, relativePath), 'utf8');
}

/** Each permission of a manifest with its merge rule, for example `INTERNET remove`. */
function listPermissions(sourceSet) {
  const manifest = readGeneratedFile(`android/app/src/${sourceSet}/AndroidManifest.xml`);
  return manifest
    .match(/<uses-permission[^>]*>/g)
    .map((tag) => `${/permission\.(\w+)/.exec(tag)[1]} ${/tools:node="(\w+)"/.exec(tag)?.[1] ?? 'merge'}`)
    .sort();
}

// Prebuild writes into the project and edits package.json, so it runs on a copy. It needs no platform SDK.
beforeAll(() => {
  projectDirectory = mkdtempSync(path.join(tmpdir(), 'prebuild-'));
  for (const entry of ['app.json', 'package.json', 'assets/app', 'plugins']) {
    cpSync(entry, path.join(projectDirectory, entry), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'), 'junction');
  execFileSync(process.execPath, [path.resolve('node_modules/expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: projectDirectory,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
});

afterAll(() => {
  rmSync(projectDirectory, { recursive: true });
});

describe('generated Android project', () => {
  it('removes every permission in release', () => {
    expect(listPermissions('main')).toEqual([
      'INTERNET remove',
      'READ_EXTERNAL_STORAGE remove',
      'SYSTEM_ALERT_WINDOW remove',
      'VIBRATE remove',
      'WRITE_EXTERNAL_STORAGE remove',
    ]);
  });

  it.each(['debug', 'debugOptimized'])('lets a %s build reach Metro', (sourceSet) => {
    expect(listPermissions(sourceSet)).toContain('INTERNET replace');
  });

  it('allows the system backup', () => {
    expect(readGeneratedFile('android/app/src/main/AndroidManifest.xml')).toContain(
      'android:allowBackup="true"',
    );
  });

  it('does not mirror the layout on a right-to-left system', () => {
    expect(readGeneratedFile('android/app/src/main/AndroidManifest.xml')).toContain(
      'android:supportsRtl="false"',
    );
  });

  it('draws no scrim behind the navigation bar, so that the theme shows through', () => {
    expect(readGeneratedFile('android/app/src/main/res/values/styles.xml')).toMatch(
      /android:enforceNavigationBarContrast"[^>]*>false</,
    );
  });

  it('has a monochrome icon', () => {
    expect(readGeneratedFile('android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml')).toContain(
      '<monochrome',
    );
  });

  it('has a localized app name', () => {
    expect(readGeneratedFile('android/app/src/main/res/values-b+zh+Hant/strings.xml')).toContain(
      '麻將機率計算',
    );
  });

  it('offers the five languages as per-app languages', () => {
    const localesConfig = readGeneratedFile('android/app/src/main/res/xml/locales_config.xml');

    expect(localesConfig.match(/(?<=android:name=")[\w-]+/g)).toEqual([
      'en',
      'ja',
      'zh-Hans',
      'zh-Hant',
      'ko',
    ]);
  });
});

describe('generated iOS project', () => {
  it('has no usage description', () => {
    expect(readGeneratedFile('ios/MahjongOdds/Info.plist')).not.toContain('UsageDescription');
  });

  it('declares no tracking', () => {
    expect(readGeneratedFile('ios/MahjongOdds/PrivacyInfo.xcprivacy')).toMatch(
      /<key>NSPrivacyTracking<\/key>\s*<false\/>/,
    );
  });

  it('declares no collected data', () => {
    expect(readGeneratedFile('ios/MahjongOdds/PrivacyInfo.xcprivacy')).toMatch(
      /<key>NSPrivacyCollectedDataTypes<\/key>\s*<array\/>/,
    );
  });

  it('has a localized app name', () => {
    expect(readGeneratedFile('ios/MahjongOdds/Supporting/ja.lproj/InfoPlist.strings')).toContain(
      '麻雀確率計算',
    );
  });
});
