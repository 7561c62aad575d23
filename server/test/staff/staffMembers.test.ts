import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { beforeEach, describe, expect, it } from 'vitest';
import { setUpServer } from '../support/setUpServer.ts';

const {
  anonymousClient,
  clock,
  dependencies,
  fixtures,
  sentMessages,
  signInStaff,
} = await setUpServer();

function acceptInvitation(textWithLink, password = 'a-long-password') {
  const token = textWithLink.match(/\/admin\/accept-invitation#(\S+)/)[1];
  return anonymousClient.post('/admin/auth/accept-invitation', {
    token,
    password,
  });
}

describe('console', () => {
  let administrator;

  function inviteMember(values) {
    return administrator.post('/admin/staff', {
      email: 'Imran@example.com',
      name: 'Imran Khan',
      role: 'author',
      ...values,
    });
  }

  async function getStaffPath(client) {
    return `/admin/staff/${(await client.get('/admin/auth/me')).body.id}`;
  }

  beforeEach(async () => {
    administrator = await signInStaff();
  });

  it('lists an invited member without credentials', async () => {
    await inviteMember();

    const { body } = await administrator.get('/admin/staff');

    expect(body.items[0]).toEqual({
      id: expect.any(String),
      name: 'Imran Khan',
      email: 'imran@example.com',
      role: 'author',
      status: 'invited',
      invitationExpiresAt: '2027-01-24T04:30:00.000Z',
      createdAt: '2027-01-17T04:30:00.000Z',
    });
  });

  it('accepts an emailed invitation once', async () => {
    await inviteMember();

    expect((await acceptInvitation(sentMessages[0].text)).body).toMatchObject({
      email: 'imran@example.com',
      role: 'author',
    });
    expect((await acceptInvitation(sentMessages[0].text)).body.code).toBe(
      'invitation_expired',
    );
  });

  it('refuses a staff password under 12 characters', async () => {
    await inviteMember();

    expect(
      (await acceptInvitation(sentMessages[0].text, 'eleven-char')).body.errors,
    ).toMatchObject([{ field: 'password' }]);
  });

  it('refuses an invitation after 7 days', async () => {
    await inviteMember();
    clock.setTime('2027-01-24T04:30:00Z');

    expect((await acceptInvitation(sentMessages[0].text)).body.code).toBe(
      'invitation_expired',
    );
  });

  it('replaces an invitation when the address is invited again', async () => {
    await inviteMember();
    await inviteMember();

    expect((await acceptInvitation(sentMessages[0].text)).status).toBe(400);
    expect((await acceptInvitation(sentMessages[1].text)).status).toBe(200);
  });

  it('refuses the invitation of a deactivated member', async () => {
    const { body: member } = await inviteMember();
    await administrator.patch(`/admin/staff/${member.id}`, { active: false });

    expect((await acceptInvitation(sentMessages[0].text)).body.code).toBe(
      'invitation_expired',
    );
  });

  it('refuses to invite an existing member', async () => {
    await fixtures.createStaff({ email: 'imran@example.com' });

    expect(await inviteMember()).toMatchObject({
      status: 409,
      body: { code: 'staff_exists' },
    });
  });

  it.each([{ active: false }, { role: 'author' }])(
    'refuses the change %j to the last administrator who can sign in',
    async change => {
      await inviteMember({ role: 'administrator' });

      const response = await administrator.patch(
        await getStaffPath(administrator),
        change,
      );

      expect(response).toMatchObject({
        status: 409,
        body: { code: 'last_administrator' },
      });
    },
  );

  it('keeps one of two administrators who deactivate each other in parallel', async () => {
    const colleague = await signInStaff();
    const [administratorPath, colleaguePath] = [
      await getStaffPath(administrator),
      await getStaffPath(colleague),
    ];

    const responses = await Promise.all([
      administrator.patch(colleaguePath, { active: false }),
      colleague.patch(administratorPath, { active: false }),
    ]);

    expect(responses.filter(response => response.ok)).toHaveLength(1);
  });

  it('audits each change', async () => {
    const { body: member } = await inviteMember();
    await administrator.patch(`/admin/staff/${member.id}`, {
      role: 'reviewer',
      active: false,
    });

    const { body } = await administrator.get(
      `/admin/audit-entries?targetId=${member.id}`,
    );

    expect(body.items.map(entry => entry.action)).toEqual([
      'staff.deactivated',
      'staff.roleChanged',
      'staff.invited',
    ]);
  });
});

describe('administrator:create command', { timeout: 60_000 }, () => {
  function runCommand(...commandArguments) {
    const env = {
      ...process.env,
      DATABASE_URL: dependencies.config.DATABASE_URL,
      PUBLIC_URL: dependencies.config.PUBLIC_URL,
    };
    return promisify(execFile)(
      process.execPath,
      [
        '--import',
        'tsx',
        'src/cli/createAdministrator.ts',
        ...commandArguments,
      ],
      { env, cwd: new URL('../..', import.meta.url) },
    );
  }

  it('prints an invitation link for the first administrator', async () => {
    // The command reads the system clock.
    clock.setTime(new Date());
    const { stdout } = await runCommand(
      '--email',
      'kavita@example.com',
      '--name',
      'Kavita Menon',
    );

    expect((await acceptInvitation(stdout)).body).toMatchObject({
      email: 'kavita@example.com',
      role: 'administrator',
    });
  });

  it('names a missing option', async () => {
    await expect(runCommand('--name', 'Kavita Menon')).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('at email'),
    });
  });
});
