// Most user agents also name the products listed after their own.
const BROWSERS = {
  Edge: /Edg\w*\//,
  'Samsung Internet': /SamsungBrowser\//,
  Opera: /OPR\//,
  Firefox: /Firefox\/|FxiOS\//,
  Chrome: /Chrome\/|CriOS\//,
  Safari: /Safari\//,
};

const OPERATING_SYSTEMS = {
  Android: /Android/,
  iOS: /iPhone|iPad/,
  Windows: /Windows/,
  ChromeOS: /CrOS/,
  macOS: /Macintosh/,
  Linux: /Linux/,
};

function findName(
  patterns: Record<string, RegExp>,
  userAgent: string,
): string | undefined {
  return Object.entries(patterns).find(([, pattern]) =>
    pattern.test(userAgent),
  )?.[0];
}

/** Returns the device model that proctor logs show, such as "Chrome on Windows". */
export function describeBrowser(userAgent: string): string {
  const browser = findName(BROWSERS, userAgent) ?? 'Browser';
  const operatingSystem = findName(OPERATING_SYSTEMS, userAgent);
  return operatingSystem ? `${browser} on ${operatingSystem}` : browser;
}
