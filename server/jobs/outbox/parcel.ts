/** One message, ready to go. */
export interface Parcel {
  /** The deliveries that it stands for, oldest first. */
  ids: string[];
  /** Whether the recipient's next ones should gather for a while. */
  startsBurst?: boolean;
  send(signal: AbortSignal): Promise<void>;
  /** Takes it out of the outbox, once it is sent or never will be. */
  finish(outcome: { wasSent: boolean }): Promise<void>;
}
