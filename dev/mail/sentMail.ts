/** An item of the mail sink's HTTP response, which lists the newest mail first. */
export interface SentMail {
  id: number;
  recipient: string;
  subject: string;
  text: string;
  receivedAt: string;
}
