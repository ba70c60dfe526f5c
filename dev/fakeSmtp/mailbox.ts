import { RESET_CODE_LENGTH } from '@glosa/domain';
import { EventEmitter, once } from 'node:events';

const DELIVERY_TIMEOUT_MS = 15_000;
const RESET_CODE_PATTERN = new RegExp(`\\d{${RESET_CODE_LENGTH}}`);

export interface ReceivedMessage {
  recipient: string;
  subject: string;
  text: string;
}

export function printMessage({ recipient, subject, text }: ReceivedMessage): void {
  console.log(`\nE-mail to ${recipient}: ${subject}\n\n${text}`);
}

/** Collects messages for tests. */
export class Mailbox {
  readonly unreadMessages = new Set<ReceivedMessage>();
  private readonly events = new EventEmitter();

  readonly addMessage = (message: ReceivedMessage): void => {
    this.unreadMessages.add(message);
    this.events.emit('message');
  };

  /** Waits for the oldest unread message to `recipient`, and marks it as read. */
  async readMessage(recipient: string): Promise<ReceivedMessage> {
    const signal = AbortSignal.timeout(DELIVERY_TIMEOUT_MS);
    for (;;) {
      const message = [...this.unreadMessages].find((candidate) => candidate.recipient === recipient);
      if (message) {
        this.unreadMessages.delete(message);
        return message;
      }
      await once(this.events, 'message', { signal });
    }
  }

  async readResetCode(recipient: string): Promise<string> {
    const { text } = await this.readMessage(recipient);
    const code = RESET_CODE_PATTERN.exec(text)?.[0];
    if (code === undefined) throw new Error(`The message to ${recipient} holds no reset code: ${text}`);
    return code;
  }
}
