import { Inject, Injectable } from '@nestjs/common';
import { createTransport } from 'nodemailer';
import { SERVER_CONFIG, type ServerConfig } from '../../config/serverConfig';
import type { MailMessage } from './resetMessage';

/** Shutdown waits for deliveries, and Nodemailer's default timeouts are up to 10 minutes. */
const SMTP_TIMEOUT_MS = 15_000;

@Injectable()
export class MailService {
  private readonly transport;

  constructor(@Inject(SERVER_CONFIG) config: ServerConfig) {
    this.transport = createTransport(
      {
        url: config.SMTP_URL,
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
      },
      { from: config.MAIL_FROM },
    );
  }

  async sendMessage(recipient: string, message: MailMessage): Promise<void> {
    await this.transport.sendMail({ to: recipient, ...message });
  }
}
