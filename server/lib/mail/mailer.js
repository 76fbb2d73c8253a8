// Sends mail over SMTP or, in the demo, writes it to the outbox folder.
import { mkdir, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import nodemailer from 'nodemailer';
import addressparser from 'nodemailer/lib/addressparser';
import { ApiError } from '../errors.js';
import { newId } from '../ids.js';

// Well inside the app's 15 s, so that the traveler hears why.
const SMTP_TIMEOUTS = { connectionTimeout: 5000, greetingTimeout: 5000, socketTimeout: 10_000 };

function outbox({ dataDir }, announce) {
  const folder = join(dataDir, 'outbox');
  const transport = nodemailer.createTransport({ streamTransport: true, buffer: true });
  return async (mail) => {
    const { message } = await transport.sendMail(mail);
    const file = join(folder, `${Date.now()}-${newId()}`);
    await mkdir(folder, { recursive: true, mode: 0o700 });
    // Renamed into place, so that a script watching the folder never reads half a mail.
    await writeFile(file, message);
    await rename(file, `${file}.eml`);
    announce(`Mail to ${mail.to}: ${mail.subject}`);
  };
}

function smtp({ smtpUrl }) {
  const transport = nodemailer.createTransport({ url: smtpUrl, ...SMTP_TIMEOUTS });
  return (mail) => transport.sendMail(mail);
}

export function createMailer({ config, log, announce }) {
  const deliver = config.demo ? outbox(config, announce) : smtp(config);
  return {
    sender: addressparser(config.mailFrom, { flatten: true })[0].address,
    async send({ to, subject, text, attachments }) {
      try {
        await deliver({ from: config.mailFrom, to, subject, text, attachments });
      } catch (error) {
        log.error({ code: error.code, reply: error.responseCode }, 'Mail could not be sent');
        throw new ApiError(503, 'mail_unavailable', 'We could not send the email. Try again in a minute.');
      }
    },
  };
}
