import { createTransport } from 'nodemailer';
import type { MailSender } from './mail-sender';

/** Shorter than the app waits, so that it hears why. */
const TIMEOUT_MS = 8000;

const THIS_MACHINE = ['localhost', '127.0.0.1', '[::1]'];

export function smtpMailSender({ url, from }: { url: string; from: string }): MailSender {
  const transport = createTransport({
    url,
    // A code is as good as a password, so it leaves this machine only encrypted.
    ...(THIS_MACHINE.includes(new URL(url).hostname) ? { ignoreTLS: true } : { requireTLS: true }),
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });

  return {
    delivery: 'mail',
    async sendSignInCode(address, code) {
      await transport.sendMail({
        from,
        to: { name: '', address },
        subject: `${code} is your Family Chores code`,
        text: [
          `Your sign-in code is ${code}. It works once, for ten minutes.`,
          "If you didn't ask for it, you can ignore this message.",
        ].join('\n\n'),
      });
    },
  };
}
