export interface Mail {
  to: string;
  subject: string;
  text: string;
  /** The same for each attempt, so that a mailbox can tell a repeat. */
  id?: string;
  calendar?: { method: string; content: string };
  /** Where a POST stops this kind of mail. */
  stopUrl?: string;
}

export interface MailTransport {
  /** The address that mail comes from. */
  sender: string;
  /** Rejects when the message was not taken. Never call it inside a transaction. */
  send(mail: Mail, signal?: AbortSignal): Promise<void>;
}

/** The mail server works, but turned down this recipient or this message. */
export class MailRefused extends Error {
  constructor(readonly isFinal: boolean) {
    super('The mail server refused a message');
  }
}

export const isRefusedForGood = (error: unknown) =>
  error instanceof MailRefused && error.isFinal;

export const localMail = (onSend: (mail: Mail) => void): MailTransport => ({
  sender: 'no-reply@localhost',
  send: async (mail) => onSend(mail),
});

/** A mail's text, without the parts that are missing. */
export const paragraphs = (...parts: (string | undefined)[]) =>
  `${parts.filter(Boolean).join('\n\n')}\n`;
