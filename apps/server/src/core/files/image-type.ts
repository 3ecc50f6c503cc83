const SIGNATURES = { 'image/jpeg': 'ffd8ff', 'image/png': '89504e470d0a1a0a' };

export function imageType(image: Buffer): string | undefined {
  return Object.entries(SIGNATURES).find(([, start]) => image.toString('hex', 0, 8).startsWith(start))?.[0];
}
