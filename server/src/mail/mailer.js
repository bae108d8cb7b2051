import { SECOND_MS } from '@hanip/rules';
import { Dependencies, Injectable, Logger } from '@nestjs/common';
import nodemailer from 'nodemailer';
import { unavailable } from '../common/errors.js';
import { SETTINGS } from '../settings/settings.module.js';

// Short enough for our refusal to arrive before the app gives up on the call.
const SMTP_TIMEOUT_MS = 5 * SECOND_MS;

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
  }

  async send({ email, phone }, { subject, text }) {
    const address = email ?? `${phone.replace('+', '')}@${this.smsGatewayDomain}`;
    try {
      await this.transport.sendMail({ to: { address }, subject, text });
    } catch (error) {
      // The error's message isn't logged, because it may repeat the recipient's address.
      this.logger.error(`SMTP failed at ${error.command}: ${error.responseCode ?? error.code}`);
      throw unavailable("The code couldn't be sent.");
    }
  }

  onApplicationShutdown() {
    this.transport.close();
  }
}
