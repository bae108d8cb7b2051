import { SECOND_MS } from '@hanip/rules';
import { Dependencies, Injectable, Logger } from '@nestjs/common';
import nodemailer from 'nodemailer';
import { invalid, unavailable } from '../common/errors.js';
import { SETTINGS } from '../settings/settings.module.js';

// Short enough for our refusal to arrive before the app gives up on the call.
const SMTP_TIMEOUT_MS = 5 * SECOND_MS;

// No such mailbox, or a malformed one (RFC 5321).
const MAILBOX_REFUSALS = [501, 550, 551, 553];

@Injectable()
@Dependencies(SETTINGS)
export class Mailer {
  logger = new Logger('Mail');

  constructor(settings) {
    this.smsGatewayDomain = settings.SMS_GATEWAY_DOMAIN;
    this.transport = nodemailer.createTransport(
      {
        url: settings.SMTP_URL,
        // Codes that come close together share a connection, and skip the server's slow greeting.
        pool: true,
        // No code waits in the pool's queue, where no time limit applies.
        maxConnections: Infinity,
        maxRequeues: 0,
        dnsTimeout: SMTP_TIMEOUT_MS,
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
      },
      { from: settings.MAIL_FROM },
    );
    // Nodemailer reads a message only once the mail server has asked for it.
    this.transport.use('stream', ({ message, data }, done) => {
      message.processFunc((content) => content.once('end', data.onHandedOver));
      done();
    });
  }

  async send({ email, phone }, { subject, text }) {
    const address = email ?? `${phone.replace('+', '')}@${this.smsGatewayDomain}`;
    let wasHandedOver = false;
    const onHandedOver = () => (wasHandedOver = true);
    try {
      await this.transport.sendMail({ to: { address }, subject, text, onHandedOver });
    } catch (error) {
      // The error's message isn't logged, because it may repeat the recipient's address.
      this.logger.error(`SMTP failed at ${error.command}: ${error.responseCode ?? error.code}`);
      // A server that took the whole message and didn't refuse it is slow, and will deliver it.
      if (wasHandedOver && !error.responseCode) return;
      if (isMailboxRefused(error)) {
        throw invalid(email ? { email: 'refusedEmail' } : { phone: 'refusedPhone' });
      }
      throw unavailable("The code couldn't be sent.");
    }
  }

  onApplicationShutdown() {
    this.transport.close();
  }
}

function isMailboxRefused({ command, responseCode, response }) {
  // A refusal to relay, or any other by policy (5.7.x), is about our settings and not the address.
  const isAboutUs = /\b5\.7\.\d|relay(ing| access| not)/i.test(response);
  return command === 'RCPT TO' && MAILBOX_REFUSALS.includes(responseCode) && !isAboutUs;
}
