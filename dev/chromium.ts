import which from 'which';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome'];

/** Launch options for the Chromium named in CHROMIUM_PATH, or else found on PATH. */
export function chromiumOptions(extraArgs: string[] = []) {
  const executablePath =
    process.env.CHROMIUM_PATH ?? NAMES.map(name => which.sync(name, {nothrow: true})).find(Boolean);
  if (!executablePath) throw new Error('Chromium was not found. Install it, or set CHROMIUM_PATH.');
  return {executablePath, args: ['--disable-quic', ...extraArgs]};
}
