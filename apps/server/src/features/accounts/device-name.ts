const SYSTEMS = {
  iPhone: /iPhone|CFNetwork/,
  iPad: /iPad/,
  Android: /Android|okhttp/,
  Windows: /Windows/,
  Mac: /Macintosh/,
  Linux: /Linux|X11/,
};
const PROGRAMS = {
  'The app': /CFNetwork|okhttp/,
  Edge: /Edg/,
  Firefox: /Firefox|FxiOS/,
  Chrome: /Chrome|CriOS/,
  Safari: /Safari/,
};

/** "Safari on iPhone": enough for a member to know their own device, and no more is kept. */
export function deviceName(userAgent = ''): string {
  const [program, system] = [PROGRAMS, SYSTEMS].map(
    (names) => Object.entries(names).find(([, sign]) => sign.test(userAgent))?.[0],
  );
  return program && system ? `${program} on ${system}` : 'Another program';
}
