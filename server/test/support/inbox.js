import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { waitFor } from './wait-for.js';

export const SMS_GATEWAY_DOMAIN = 'sms.example.com';

export function codeOtherThan(code) {
  return code === '000000' ? '111111' : '000000';
}

// A real SMTP server that keeps what it gets. After stop(), start() takes the same port again.
export class Inbox {
  port = 0;

  constructor() {
    this.reset();
  }

  reset() {
    this.mails = [];
    // Recipients to turn away, each with the words of its 550 reply.
    this.refusals = new Map();
    // When false, mail is kept but its sender is never told so.
    this.acknowledges = true;
  }

  async start() {
    this.smtp = new SMTPServer({
      authOptional: true,
      closeTimeout: 1,
      disabledCommands: ['STARTTLS'],
      disableReverseLookup: true,
      onRcptTo: ({ address }, _session, done) =>
        done(this.refusals.has(address) ? new Error(this.refusals.get(address)) : null),
      onData: (stream, { envelope }, done) =>
        this.keep(stream, envelope).then(() => this.acknowledges && done(), done),
    });
    const listener = this.smtp.listen(this.port, '127.0.0.1');
    await once(listener, 'listening');
    this.port = listener.address().port;
    this.url = `smtp://127.0.0.1:${this.port}`;
  }

  async keep(stream, envelope) {
    const { from, subject, text } = await simpleParser(stream);
    for (const { address } of envelope.rcptTo) {
      this.mails.push({ to: address, from: from.value[0].address, subject, text, isRead: false });
    }
  }

  // Waits for the oldest unread mail to an email address, or to a phone number in E.164.
  async nextMailTo(recipient) {
    const to = recipient.includes('@') ? recipient : `${recipient.slice(1)}@${SMS_GATEWAY_DOMAIN}`;
    const mail = await waitFor(`a mail to ${to}`, () =>
      this.mails.find((candidate) => candidate.to === to && !candidate.isRead),
    );
    mail.isRead = true;
    return mail;
  }

  async nextCodeFor(recipient) {
    const mail = await this.nextMailTo(recipient);
    return mail.text.match(/\b\d{6}\b/)[0];
  }

  async stop() {
    if (!this.smtp?.server.listening) return;
    await new Promise((resolve) => this.smtp.close(resolve));
  }
}
