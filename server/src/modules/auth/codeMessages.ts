import type { CodePurpose } from '../../db/schema/index.ts';
import type { Dependencies } from '../../dependencies.ts';
import { reportDeliveryFailure } from '../../gateways/deliveryFailure.ts';
import type { MailMessage } from '../../gateways/mailGateway.ts';
import { ValidationError } from '../../http/errors.ts';
import { isEmailAddress } from './identifier.ts';

export const CODE_LIFETIME_MINUTES = 10;

const PURPOSE_PHRASES: Record<
  CodePurpose,
  { english: string; hindi?: string }
> = {
  signUp: {
    english: 'create your Padak account',
    hindi: 'अपना Padak खाता बनाने',
  },
  passwordReset: {
    english: 'reset your Padak password',
    hindi: 'अपना Padak पासवर्ड बदलने',
  },
  identifierChange: {
    english: 'use this address for your Padak account',
    hindi: 'इस पते को अपने Padak खाते से जोड़ने',
  },
  staffSignIn: { english: 'sign in to the Padak console' },
  staffPasswordReset: { english: 'reset your Padak console password' },
};

function buildCodeMail(
  to: string,
  purpose: CodePurpose,
  code: string,
): MailMessage {
  const { english, hindi } = PURPOSE_PHRASES[purpose];
  const paragraphs = [
    `Enter ${code} to ${english}. The code works for ${CODE_LIFETIME_MINUTES} minutes.`,
    'Do not share it with anyone. If you did not ask for it, ignore this message.',
  ];
  if (hindi) {
    paragraphs.push(
      `${hindi} के लिए कोड ${code} डालें। यह ${CODE_LIFETIME_MINUTES} मिनट तक चलेगा।`,
      'इसे किसी को न बताएँ। अगर आपने कोड नहीं माँगा था, तो इस संदेश पर ध्यान न दें।',
    );
  }
  return {
    to,
    subject: `Your code to ${english}`,
    text: paragraphs.join('\n\n'),
  };
}

export async function sendCodeMessage(
  { config, logger, mailGateway, smsGateway }: Dependencies,
  identifier: string,
  purpose: CodePurpose,
  code: string,
): Promise<void> {
  function throwDeliveryFailure(error: unknown): never {
    throw reportDeliveryFailure(logger, error, identifier);
  }

  if (isEmailAddress(identifier)) {
    await mailGateway
      .sendMail(buildCodeMail(identifier, purpose, code))
      .catch(throwDeliveryFailure);
  } else if (smsGateway) {
    await smsGateway
      .sendSms({
        to: identifier,
        templateId: config.SMS_CODE_TEMPLATE_ID,
        variables: { code },
      })
      .catch(throwDeliveryFailure);
  } else {
    throw new ValidationError(
      [
        {
          field: 'identifier',
          message:
            'expected an email address, because no SMS gateway is configured',
        },
      ],
      'sms_unavailable',
    );
  }
}
