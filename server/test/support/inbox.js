import ICAL from 'ical.js';
import PostalMime from 'postal-mime';
import { createMailer } from '../../lib/mail/mailer.js';
import { mailServer } from './mailServer.js';
import { PRODUCTION_SETTINGS } from './production.js';
import { serverFor } from './server.js';

/** The events of an .ics file, each as { method, ...properties }. */
export function eventsIn(text) {
  const calendar = ICAL.Component.fromString(text);
  const valuesOf = (component) =>
    Object.fromEntries(component.jCal[1].map(([name, , , value]) => [name, value]));
  const { method } = valuesOf(calendar);
  return calendar.getAllSubcomponents().map((event) => ({ method, ...valuesOf(event) }));
}

async function opened({ to, message }) {
  const { subject, text, html, headers, attachments } = await PostalMime.parse(message, {
    attachmentEncoding: 'utf8',
  });
  return {
    to,
    subject,
    text,
    html,
    headers,
    events: attachments.flatMap(({ content }) => eventsIn(content)),
  };
}

/** A server whose mail goes through SMTP. `mailsAfterJobs` gives what has arrived since it was last asked. */
export async function aValleyWithMail(t, options) {
  const [server, smtp, down] = await Promise.all([serverFor(t, options), mailServer(), mailServer()]);
  await down.stop();
  t.after(smtp.stop);
  const mailThrough = (smtpUrl) => {
    const config = { smtpUrl, mailFrom: PRODUCTION_SETTINGS.MAIL_FROM };
    server.context.mailer = createMailer({ config, log: { error() {} } });
  };
  mailThrough(smtp.url);
  return {
    server,
    concierge: await server.signIn({ role: 'concierge' }),
    setMailUp: (isUp) => mailThrough(isUp ? smtp.url : down.url),
    async mailsAfterJobs() {
      await server.runJobs();
      return Promise.all(smtp.received.splice(0).map(opened));
    },
  };
}

/** The first word or words of each subject: "Confirmed", "Refund delayed". */
export const newsOf = (mails) => mails.map(({ subject }) => subject.split(':')[0]);
