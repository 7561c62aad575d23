import { z } from 'zod';
import { staffRole } from '../../db/schema/index.ts';
import { createNameSchema } from '../../http/schemas.ts';
import {
  codeAnswerSchema,
  newPasswordSchema,
  opaqueTokenSchema,
  passwordSchema,
} from '../auth/auth.schemas.ts';
import { emailSchema } from '../auth/identifier.ts';

const staffRoleSchema = z.enum(staffRole.enumValues).meta({ id: 'StaffRole' });
const newStaffPasswordSchema = newPasswordSchema.min(12);

export const staffSchema = z
  .object({
    id: z.uuid(),
    name: z.string(),
    email: z.string(),
    role: staffRoleSchema,
  })
  .meta({ id: 'Staff' });

export const staffMemberSchema = z
  .object({
    ...staffSchema.shape,
    status: z.enum(['invited', 'active', 'deactivated']),
    invitationExpiresAt: z.date().nullable(),
    createdAt: z.date(),
  })
  .meta({ id: 'StaffMember' });

export const staffLoginBodySchema = z.object({
  email: emailSchema,
  password: passwordSchema,
});
export const staffForgotPasswordBodySchema = z.object({ email: emailSchema });
export const staffResetPasswordBodySchema = codeAnswerSchema.extend({
  password: newStaffPasswordSchema,
});
export const acceptInvitationBodySchema = z.object({
  token: opaqueTokenSchema,
  password: newStaffPasswordSchema,
});

export const invitationSchema = z.object({
  email: emailSchema,
  name: createNameSchema(80),
  role: staffRoleSchema,
});
export const staffChangeSchema = z.object({
  role: staffRoleSchema.optional(),
  active: z.boolean().optional(),
});

export type StaffMember = z.input<typeof staffMemberSchema>;
export type StaffCredentials = z.output<typeof staffLoginBodySchema>;
export type StaffPasswordReset = z.output<typeof staffResetPasswordBodySchema>;
export type InvitationAcceptance = z.output<typeof acceptInvitationBodySchema>;
export type Invitation = z.output<typeof invitationSchema>;
export type StaffChange = z.output<typeof staffChangeSchema>;
