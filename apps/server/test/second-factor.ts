import { TOTP } from 'otpauth';
import { must, PASSWORD } from './club';

export const codeAt = (club, secret) => new TOTP({ secret }).generate({ timestamp: club.clock.now().getTime() });

export async function turnOnSecondFactor(club, who) {
  const { secret } = await must(who.post('/api/me/second-factor', { current: PASSWORD }));
  const code = () => codeAt(club, secret);
  return { code, key: secret, ...(await must(who.put('/api/me/second-factor', { code: code() }))) };
}
