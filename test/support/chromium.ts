import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

export function getChromiumOptions(extraArguments: string[] = []) {
  const executablePath =
    process.env.CHROMIUM_PATH || EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error('Chromium is not on PATH; install it or set CHROMIUM_PATH');
  // No name but the loopback ones resolves, so the browser cannot leave this computer.
  const resolverRules = 'MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost';
  return { executablePath, args: ['--no-proxy-server', `--host-resolver-rules=${resolverRules}`, ...extraArguments] };
}
