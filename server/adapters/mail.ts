export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface MailTransport {
  /** Rejects when the message was not taken. Never call it inside a transaction. */
  send(mail: Mail): Promise<void>;
}

export const localMail = (onSend: (mail: Mail) => void): MailTransport => ({
  send: async (mail) => onSend(mail),
});
