// The native settings that a build would get, as Expo works them out from app.json and the plugins.
import path from 'node:path';
import { runExpo } from '../../dev/expo';
import { secureApiUrl } from '../config/secureApiUrl';

const readConfig = (type, env) =>
  runExpo(['config', '--type', type, '--json'], { cwd: path.join(__dirname, '..'), env }).then(JSON.parse);

describe('the introspected config', () => {
  let config, android, ios;
  beforeAll(async () => {
    config = await readConfig('introspect', { FLIPWREN_API_URL: 'https://api.example.com/' });
    ({ android, ios } = config._internal.modResults);
  });

  test('raises Android’s AsyncStorage limit to 512 MB', () => {
    expect(android.gradleProperties.filter(({ key }) => key === 'AsyncStorage_db_size_in_MB')).toMatchObject([
      { value: '512' },
    ]);
  });

  test('asks Android for nothing that the app doesn’t use', () => {
    const permissions = android.manifest.manifest['uses-permission'].map(({ $ }) => ({
      name: $['android:name'].replace('android.permission.', ''),
      blocked: $['tools:node'] === 'remove',
    }));
    const names = (blocked) =>
      permissions.filter((entry) => entry.blocked === blocked).map(({ name }) => name);
    expect(names(false).sort()).toEqual(['CAMERA', 'INTERNET', 'VIBRATE', 'WRITE_EXTERNAL_STORAGE']);
    expect(names(true)).toEqual(expect.arrayContaining(['RECORD_AUDIO', 'READ_EXTERNAL_STORAGE']));
  });

  test('asks iOS only for the camera and photos, in our own words, and claims no push', () => {
    const texts = Object.entries(ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
    const ours = expect.stringMatching(/^Flipwren /);
    expect(Object.fromEntries(texts)).toEqual({
      NSCameraUsageDescription: ours,
      NSPhotoLibraryAddUsageDescription: ours,
      NSPhotoLibraryUsageDescription: ours,
    });
    expect(ios.entitlements).toEqual({});
  });

  test('opens flipwren:// links on both systems, in the light appearance', () => {
    expect(ios.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('flipwren');
    expect(JSON.stringify(android.manifest)).toContain('"android:scheme":"flipwren"');
    expect(ios.infoPlist.UIUserInterfaceStyle).toBe('Light');
  });

  test('carries the server’s address, and lets neither system use plain HTTP on the internet', () => {
    expect(config.extra.apiUrl).toBe('https://api.example.com');
    expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
    expect(android.manifest.manifest.application[0].$['android:usesCleartextTraffic']).toBeUndefined();
  });
});

describe('the server’s address', () => {
  test.each([
    ['plain HTTP', { FLIPWREN_API_URL: 'http://api.example.com' }],
    ['missing from an installable build', { FLIPWREN_API_URL: '', EAS_BUILD: 'true' }],
  ])('stops the build when it is %s', (_, env) =>
    expect(readConfig('public', env)).rejects.toThrow('FLIPWREN_API_URL'),
  );

  test.each([undefined, '', 'api.example.com', 'http://localhost:3001', 'https://', 'https://a.example?x=1'])(
    'can’t be %p',
    (address) => expect(() => secureApiUrl(address)).toThrow('https://'),
  );

  test('may have a port, a path and stray spaces', () => {
    expect(secureApiUrl(' https://example.com:8443/api/\n')).toBe('https://example.com:8443/api');
  });
});
