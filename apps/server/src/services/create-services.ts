import { z } from 'zod';
import { type Config, readSettings } from '../core/config';
import type { Services } from '../core/context';
import { createMailer } from './mail/mailer';
import { type StripeGateway, stripeGateway } from './payments/stripe';
import { expoPush } from './push/expo-push';
import { webPush } from './push/web-push';
import { twilioSms } from './sms/twilio';

const settings = z.object({
  EXPO_PUSH: z.stringbool('must be on or off').default(false),
  EXPO_ACCESS_TOKEN: z.string().optional(),
  WEB_PUSH_CONTACT: z.email('must be an e-mail address').optional(),
});

const WITH_SID = 'must be set when TWILIO_ACCOUNT_SID is';
const twilioSettings = z
  .object({
    TWILIO_ACCOUNT_SID: z.string().startsWith('AC', 'must start with AC'),
    TWILIO_AUTH_TOKEN: z.string(WITH_SID),
    TWILIO_FROM: z
      .string(WITH_SID)
      .regex(/^(\+\d{7,15}|MG\w+)$/, 'must be a number such as +13125550100, or a messaging service id'),
  })
  .transform((read) => ({
    accountSid: read.TWILIO_ACCOUNT_SID,
    authToken: read.TWILIO_AUTH_TOKEN,
    from: read.TWILIO_FROM,
  }));

const stripeSettings = z.object({
  STRIPE_SECRET_KEY: z.string().regex(/^[sr]k_/, 'must start with sk_ or rk_'),
  STRIPE_WEBHOOK_SECRET: z.string('must be set when STRIPE_SECRET_KEY is'),
});

function createStripe({ env }: Config): StripeGateway | undefined {
  if (!env.STRIPE_SECRET_KEY) return undefined;
  const { STRIPE_SECRET_KEY, STRIPE_WEBHOOK_SECRET } = readSettings(stripeSettings, env);
  return stripeGateway(STRIPE_SECRET_KEY, STRIPE_WEBHOOK_SECRET);
}

export function createServices(config: Config): Services {
  const { EXPO_PUSH, EXPO_ACCESS_TOKEN, WEB_PUSH_CONTACT } = readSettings(settings, config.env);
  return {
    mail: createMailer(config),
    stripe: createStripe(config),
    sms: config.env.TWILIO_ACCOUNT_SID ? twilioSms(readSettings(twilioSettings, config.env)) : undefined,
    push: {
      expo: EXPO_PUSH ? expoPush(EXPO_ACCESS_TOKEN) : undefined,
      web: WEB_PUSH_CONTACT ? webPush(WEB_PUSH_CONTACT) : undefined,
    },
  };
}
