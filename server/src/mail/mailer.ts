export interface Mail {
  to: string;
  subject: string;
  /** Mail is plain text, so users' text needs no escaping. */
  text: string;
}

export interface Mailer {
  sendMail(mail: Mail): Promise<void>;
}
