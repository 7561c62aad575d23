import { defineRoute } from '../../http/route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import {
  certificateVerificationSchema,
  codeParamsSchema,
} from './certificates.schemas.ts';
import {
  createCertificatePdf,
  verifyCertificate,
} from './certificates.service.ts';

export const certificateRoutes = [
  defineRoute({
    operationId: 'getCertificate',
    method: 'get',
    path: '/attempts/:id/certificate',
    summary:
      'The certificate of a published exam result, with the score report as its second page',
    access: 'requestedStudent',
    priority: 'low',
    params: idParamsSchema,
    produces: 'application/pdf',
    async handle({ dependencies, requestedStudent, params, now, response }) {
      const pdf = await createCertificatePdf(
        dependencies,
        requestedStudent,
        params.id,
        now,
      );
      response.attachment('padak-certificate.pdf').send(pdf);
    },
  }),
  defineRoute({
    operationId: 'verifyCertificate',
    method: 'get',
    path: '/certificates/:code',
    summary: "Check the code in a certificate's QR code",
    access: 'public',
    params: codeParamsSchema,
    response: certificateVerificationSchema,
    handle: ({ dependencies, params }) =>
      verifyCertificate(dependencies.database, params.code),
  }),
];
