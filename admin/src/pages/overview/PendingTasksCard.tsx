import {
  Box,
  Center,
  SimpleGrid,
  Skeleton,
  ThemeIcon,
  UnstyledButton,
} from '@mantine/core';
import { ChevronRight } from 'lucide-react';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { api, MAX_PAGE_SIZE } from '../../api/client';
import type { Schemas } from '../../api/types';
import { Callout, ProblemAlert } from '../../components/Callout';
import { CellText } from '../../components/CellText';
import { SectionCard } from '../../components/SectionCard';
import classes from './Overview.module.css';
import { listPendingTasks } from './pendingTasks';

export function PendingTasksCard({
  overview,
}: {
  overview: Schemas['Overview'];
}): ReactElement {
  const reviewsQuery = api.useQuery('get', '/admin/proctoring/sessions', {
    params: { query: { limit: MAX_PAGE_SIZE } },
  });
  const republicationsQuery = api.useQuery(
    'get',
    '/admin/pending-republications',
  );
  const tasks = listPendingTasks(
    overview,
    reviewsQuery.data?.items ?? [],
    republicationsQuery.data?.items ?? [],
  );
  return (
    <SectionCard title="Waiting for you">
      {tasks.length === 0 &&
      reviewsQuery.isSuccess &&
      republicationsQuery.isSuccess ? (
        <Callout tone="success">
          Nothing is waiting. Reviews, held results and deletion requests appear
          here.
        </Callout>
      ) : (
        <SimpleGrid
          minColWidth="min(21rem, 100%)"
          autoFlow="auto-fit"
          spacing="xs"
        >
          {tasks.map(({ icon: Icon, color, title, detail, path }) => (
            <UnstyledButton
              key={path}
              component={Link}
              to={path}
              className={classes.task}
            >
              <ThemeIcon variant="light" color={color} size={36}>
                <Icon size={18} />
              </ThemeIcon>
              <Box flex={1} miw={0}>
                <CellText primary={title} secondary={detail} isBold />
              </Box>
              <Center visibleFrom="xs">
                <ChevronRight size={18} />
              </Center>
            </UnstyledButton>
          ))}
          {(reviewsQuery.isPending || republicationsQuery.isPending) && (
            <Skeleton mih={64} />
          )}
          <ProblemAlert
            error={reviewsQuery.error ?? republicationsQuery.error}
          />
        </SimpleGrid>
      )}
    </SectionCard>
  );
}
