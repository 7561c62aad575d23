import {
  Avatar,
  Box,
  Menu,
  Text,
  UnstyledButton,
  useComputedColorScheme,
  useMantineColorScheme,
} from '@mantine/core';
import { ChevronsUpDown, LogOut, Moon, Sun } from 'lucide-react';
import type { ReactElement } from 'react';
import { useHref } from 'react-router';
import { api } from '../api/client';
import { useCurrentStaff } from '../hooks/useCurrentStaff';
import { capitalizeText } from '../utils/formatText';
import { notifyProblem } from '../utils/notify';
import classes from './Shell.module.css';

export function AccountMenu(): ReactElement {
  const staff = useCurrentStaff();
  const { toggleColorScheme } = useMantineColorScheme();
  const isDark = useComputedColorScheme() === 'dark';
  const signInUrl = useHref('/sign-in');
  const signOut = api.useMutation('post', '/admin/auth/logout', {
    meta: { skipsInvalidation: true },
    // A full page load leaves no student data in memory.
    onSuccess: () => window.location.assign(signInUrl),
    onError: notifyProblem,
  });
  return (
    <div>
      <Menu position="top-start" width="target" withinPortal={false}>
        <Menu.Target>
          <UnstyledButton className={classes.entry} px="xs">
            <Avatar
              name={staff.name}
              variant="filled"
              color="amber"
              size={32}
              aria-hidden
            />
            <Box flex={1} miw={0}>
              <Text fw={700} c="white" truncate>
                {staff.name}
              </Text>
              <Text size="xs">{capitalizeText(staff.role)}</Text>
            </Box>
            <ChevronsUpDown size={16} />
          </UnstyledButton>
        </Menu.Target>
        <Menu.Dropdown>
          <Menu.Item
            leftSection={isDark ? <Sun size={16} /> : <Moon size={16} />}
            onClick={toggleColorScheme}
          >
            {isDark ? 'Light theme' : 'Dark theme'}
          </Menu.Item>
          <Menu.Item
            leftSection={<LogOut size={16} />}
            onClick={() => signOut.mutate({})}
          >
            Sign out
          </Menu.Item>
        </Menu.Dropdown>
      </Menu>
    </div>
  );
}
