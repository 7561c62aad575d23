import { addDays } from 'date-fns';
import { and, eq, gt, isNull } from 'drizzle-orm';
import { runTransaction, type Database } from '../../db/database.ts';
import { staffMembers, type StaffMemberRow } from '../../db/schema/index.ts';
import type { Dependencies } from '../../dependencies.ts';
import { reportDeliveryFailure } from '../../gateways/deliveryFailure.ts';
import type { MailMessage } from '../../gateways/mailGateway.ts';
import { ConflictError, ValidationError } from '../../http/errors.ts';
import { recordAudit, type Actor } from '../audit/recordAudit.ts';
import { generateOpaqueToken, hashOpaqueToken } from '../auth/opaqueToken.ts';
import type {
  Invitation,
  InvitationAcceptance,
  StaffMember,
} from './staff.schemas.ts';
import { convertToStaffMember } from './staff.service.ts';

export const INVITATION_LIFETIME_DAYS = 7;

/** Creates the staff member, or replaces the invitation of one who has not accepted yet. */
export async function saveInvitation(
  transaction: Database,
  actor: Actor,
  invitation: Invitation,
  publicUrl: string,
): Promise<{ member: StaffMemberRow; invitationUrl: string }> {
  const token = generateOpaqueToken();
  const values = {
    ...invitation,
    invitationTokenHash: hashOpaqueToken(token),
    invitationExpiresAt: addDays(actor.now, INVITATION_LIFETIME_DAYS),
    deactivatedAt: null,
  };
  const [member] = await transaction
    .insert(staffMembers)
    .values({ ...values, createdAt: actor.now })
    .onConflictDoUpdate({
      target: staffMembers.email,
      set: values,
      setWhere: isNull(staffMembers.passwordHash),
    })
    .returning();
  if (!member) {
    throw new ConflictError(
      'staff_exists',
      `email ${invitation.email} already belongs to a staff member`,
    );
  }
  await recordAudit(transaction, actor, {
    action: 'staff.invited',
    targetId: member.id,
    details: invitation,
  });
  // A browser does not send the fragment, so the token reaches no access log.
  return {
    member,
    invitationUrl: new URL(`/admin/accept-invitation#${token}`, publicUrl).href,
  };
}

function buildInvitationMail(
  { email, name, role }: Invitation,
  invitationUrl: string,
): MailMessage {
  const paragraphs = [
    `Hello ${name},`,
    `You are invited to the Padak console with the ${role} role. Open this link within ${INVITATION_LIFETIME_DAYS} days to choose your password:`,
    invitationUrl,
  ];
  return {
    to: email,
    subject: 'Your invitation to the Padak console',
    text: paragraphs.join('\n\n'),
  };
}

/** The invitation stays saved when its mail fails; inviting the address again sends a new one. */
export async function inviteStaffMember(
  { config, database, logger, mailGateway }: Dependencies,
  actor: Actor,
  invitation: Invitation,
): Promise<StaffMember> {
  const { member, invitationUrl } = await runTransaction(
    database,
    transaction =>
      saveInvitation(transaction, actor, invitation, config.PUBLIC_URL),
  );
  try {
    await mailGateway.sendMail(buildInvitationMail(invitation, invitationUrl));
  } catch (error) {
    throw reportDeliveryFailure(logger, error, invitation.email);
  }
  return convertToStaffMember(member);
}

export async function acceptInvitation(
  { database, passwordHasher }: Dependencies,
  { token, password }: InvitationAcceptance,
  now: Date,
): Promise<StaffMemberRow> {
  const isOpenInvitation = and(
    eq(staffMembers.invitationTokenHash, hashOpaqueToken(token)),
    gt(staffMembers.invitationExpiresAt, now),
    isNull(staffMembers.deactivatedAt),
  );
  return runTransaction(database, async transaction => {
    const [member] = await transaction
      .select()
      .from(staffMembers)
      .where(isOpenInvitation)
      .for('no key update');
    if (!member) {
      throw new ValidationError(
        [
          {
            field: 'token',
            message: 'the invitation is used, replaced or expired',
          },
        ],
        'invitation_expired',
      );
    }
    await transaction
      .update(staffMembers)
      .set({
        passwordHash: await passwordHasher.hashPassword(password),
        invitationTokenHash: null,
        invitationExpiresAt: null,
      })
      .where(eq(staffMembers.id, member.id));
    await recordAudit(
      transaction,
      { staff: member, now },
      { action: 'staff.invitationAccepted', targetId: member.id },
    );
    return member;
  });
}
