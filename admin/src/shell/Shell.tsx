import {
  Box,
  Burger,
  Button,
  Container,
  Drawer,
  Flex,
  Group,
  Stack,
  useMatches,
} from '@mantine/core';
import { useDisclosure, useNetwork } from '@mantine/hooks';
import { useRef, type ReactElement } from 'react';
import {
  matchPath,
  Navigate,
  Outlet,
  ScrollRestoration,
  useLocation,
  useNavigation,
} from 'react-router';
import { Callout } from '../components/Callout';
import { Logo } from '../components/Logo';
import { ForbiddenPage } from '../components/MessagePages';
import { PageSkeleton } from '../components/Skeletons';
import { useCurrentStaff } from '../hooks/useCurrentStaff';
import { SECTIONS, START_PATHS } from './sections';
import classes from './Shell.module.css';
import { SideBar } from './SideBar';

const SIDE_BAR_WIDTH = 220;

function CurrentPage(): ReactElement {
  const { role } = useCurrentStaff();
  const { pathname } = useLocation();
  const { location: nextLocation } = useNavigation();
  if (nextLocation && nextLocation.pathname !== pathname) {
    return <PageSkeleton />;
  }
  if (pathname === '/') {
    return <Navigate to={START_PATHS[role]} replace />;
  }
  const section = SECTIONS.find(({ path }) =>
    matchPath({ path, end: false }, pathname),
  );
  // The key resets a page's state when only its route parameter changes.
  return section && !section.roles.includes(role) ? (
    <ForbiddenPage />
  ) : (
    <Outlet key={pathname} />
  );
}

export function Shell(): ReactElement {
  const [isDrawerOpen, drawer] = useDisclosure();
  const hasSideBar = useMatches({ base: false, md: true });
  const { online } = useNetwork();
  const mainRef = useRef<HTMLElement>(null);
  return (
    <Flex direction={{ base: 'column', md: 'row' }} mih="100dvh">
      <Button
        className={classes.skipLink}
        pos="fixed"
        top={8}
        left={8}
        style={{ zIndex: 'var(--mantine-z-index-app)' }}
        onClick={() => mainRef.current?.focus()}
      >
        Skip to content
      </Button>
      <Box visibleFrom="md" w={SIDE_BAR_WIDTH} className={classes.rail}>
        <Box pos="sticky" top={0}>
          <SideBar />
        </Box>
      </Box>
      <Group
        component="nav"
        aria-label="Menu"
        hiddenFrom="md"
        className={classes.rail}
        justify="space-between"
        px="md"
        py="xs"
      >
        <Logo />
        <Burger
          aria-label="Open the menu"
          color="white"
          onClick={drawer.open}
        />
      </Group>
      <Drawer.Root
        opened={isDrawerOpen && !hasSideBar}
        onClose={drawer.close}
        size={260}
      >
        <Drawer.Overlay />
        <Drawer.Content
          aria-label="Menu"
          classNames={{ content: classes.rail }}
        >
          <Drawer.CloseButton size="xl" className={classes.closeButton} />
          <SideBar onNavigate={drawer.close} />
        </Drawer.Content>
      </Drawer.Root>
      <main ref={mainRef} tabIndex={-1} className={classes.main}>
        <Container size={1440} p={{ base: 'md', md: 'lg' }}>
          <Stack>
            {!online && (
              <Callout tone="warning">
                You are offline. This page may be out of date, and nothing can
                be saved.
              </Callout>
            )}
            <CurrentPage />
          </Stack>
        </Container>
      </main>
      <ScrollRestoration />
    </Flex>
  );
}
