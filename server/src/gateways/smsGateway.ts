export interface SmsMessage {
  to: string;
  templateId: string;
  variables: Record<string, string>;
}

export interface SmsGateway {
  sendSms(message: SmsMessage): Promise<void>;
}
