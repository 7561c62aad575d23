export interface MailMessage {
  to: string;
  subject: string;
  text: string;
}

export interface MailGateway {
  sendMail(message: MailMessage): Promise<void>;
}
