import { findUpdate, parseManifest } from '../../../src/domain/firmware/manifest';

const MANIFEST = {
  hardwareId: 'pl-200',
  version: '2.2.0',
  releaseNotes: 'Smoother fades.',
  url: 'https://firmware.example/2.2.0.bin',
  sha256: 'ab'.repeat(32),
  sizeBytes: 8 * 1024 * 1024,
};

function parseEditedManifest(overrides) {
  return parseManifest(JSON.stringify({ ...MANIFEST, ...overrides }), 'pl-200');
}

describe('parseManifest', () => {
  it('accepts an image of exactly 8 MiB', () => {
    expect(parseEditedManifest({ sizeBytes: 8_388_608 }).sizeBytes).toBe(8_388_608);
  });

  it('ignores unknown keys', () => {
    expect(parseEditedManifest({ channel: 'beta' })).toEqual(MANIFEST);
  });

  it.each([
    ['an http URL', { url: 'http://firmware.example/2.2.0.bin' }, 'insecure_url'],
    ['other hardware', { hardwareId: 'pl-100' }, 'hardware_mismatch'],
    ['an oversized image', { sizeBytes: MANIFEST.sizeBytes + 1 }, 'image_too_large'],
    ['an empty image', { sizeBytes: 0 }, 'manifest_invalid'],
    ['a relative URL', { url: '2.2.0.bin' }, 'manifest_invalid'],
    ['a short hash', { sha256: 'ab' }, 'manifest_invalid'],
    ['a partial version', { version: '2.2' }, 'manifest_invalid'],
  ])('refuses %s', (_name, overrides, code) => {
    expect(() => parseEditedManifest(overrides)).toThrow(expect.objectContaining({ code }));
  });

  it('refuses the HTML of a captive portal', () => {
    expect(() => parseManifest('<!doctype html><h1>Sign in</h1>', 'pl-200')).toThrow(
      expect.objectContaining({ code: 'manifest_invalid' }),
    );
  });
});

describe('findUpdate', () => {
  const installed = {
    hardwareId: 'pl-200',
    firmware: '2.9.0',
    capabilities: { supportsFirmwareUpdate: true },
  };
  const update = { ...MANIFEST, version: '2.10.0' };

  it('offers 2.10.0 over 2.9.0', () => {
    expect(findUpdate([update], installed)).toBe(update);
  });

  it.each([
    ['an older version', { firmware: '2.11.0' }],
    ['the installed version', { firmware: '2.10.0' }],
    ['firmware for other hardware', { hardwareId: 'pl-100' }],
    ['an update without the capability', { capabilities: { supportsFirmwareUpdate: false } }],
  ])('does not offer %s', (_name, overrides) => {
    expect(findUpdate([update], { ...installed, ...overrides })).toBeUndefined();
  });
});
