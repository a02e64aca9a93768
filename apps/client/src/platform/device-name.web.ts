// In order: each browser also names those that it descends from, and Android names Linux.
const BROWSERS = {
  Edge: /Edg/,
  Opera: /OPR/,
  'Samsung Internet': /SamsungBrowser/,
  Firefox: /Firefox|FxiOS/,
  Chrome: /Chrome|CriOS/,
  Safari: /Safari/,
};
const SYSTEMS = {
  Android: /Android/,
  iPhone: /iPhone/,
  iPad: /iPad/,
  Windows: /Windows/,
  Chromebook: /CrOS/,
  Mac: /Macintosh/,
  Linux: /Linux/,
};

const firstOf = (names: Record<string, RegExp>): string | undefined =>
  Object.entries(names).find(([, pattern]) => pattern.test(navigator.userAgent))?.[0];

export function deviceName(): string | undefined {
  const system = firstOf(SYSTEMS);
  // An iPad passes itself off as a Mac.
  const hardware = system === 'Mac' && navigator.maxTouchPoints > 1 ? 'iPad' : system;
  return [firstOf(BROWSERS), hardware].filter(Boolean).join(' · ') || undefined;
}
