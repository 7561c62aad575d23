import { Box, Stack, UnstyledButton } from '@mantine/core';
import type { ReactElement } from 'react';
import { NavLink } from 'react-router';
import { Logo } from '../components/Logo';
import { useCurrentStaff } from '../hooks/useCurrentStaff';
import { AccountMenu } from './AccountMenu';
import { SECTIONS } from './sections';
import classes from './Shell.module.css';

export function SideBar({ onNavigate }: { onNavigate?(): void }): ReactElement {
  const { role } = useCurrentStaff();
  return (
    <nav aria-label="Console" className={classes.sideBar}>
      <Box px={6} pb={4}>
        <Logo />
      </Box>
      <Stack gap={4} className={classes.links}>
        {SECTIONS.filter(section => section.roles.includes(role)).map(
          ({ path, label, icon: Icon }) => (
            <UnstyledButton
              key={path}
              component={NavLink}
              to={path}
              className={classes.entry}
              onClick={onNavigate}
            >
              <Icon size={18} />
              {label}
            </UnstyledButton>
          ),
        )}
      </Stack>
      <AccountMenu />
    </nav>
  );
}
