import { Box, Group, Stack, Text, UnstyledButton } from '@mantine/core';
import { clamp } from '@mantine/hooks';
import { useState, type ReactElement } from 'react';
import type { Schemas } from '../../api/types';
import { formatTime } from '../../utils/formatDate';
import { formatNumber } from '../../utils/formatNumber';
import { joinParts } from '../../utils/formatText';
import { SUBMIT_REASON_LABELS } from '../../utils/submitReasons';
import { EventPhoto } from './EventPhoto';
import { EVENT_TYPES, SEVERITY_COLORS } from './flags';
import classes from './Review.module.css';
import { useShortcuts } from './useShortcuts';

type ReviewEvent = Schemas['ReviewEvent'];

function describeEvent({ at, type, level, deviceModel }: ReviewEvent): string {
  return joinParts(
    formatTime(at, { hasSeconds: true }),
    EVENT_TYPES[type].label,
    level !== null && `${formatNumber(level, 0)} dBFS`,
    type === 'deviceChanged' && deviceModel,
  );
}

/** Unlike scrollIntoView, this never scrolls the page. */
function centerThumbnail(thumbnail: HTMLElement | null): void {
  const scrollContainer = thumbnail?.parentElement;
  if (thumbnail && scrollContainer) {
    scrollContainer.scrollLeft =
      thumbnail.offsetLeft -
      (scrollContainer.clientWidth - thumbnail.clientWidth) / 2;
  }
}

export function SnapshotTimeline({
  review,
}: {
  review: Schemas['AttemptReview'];
}): ReactElement {
  const { flags, startedAt, submittedAt, deadline, submitReason } = review;
  const endedAt = submittedAt ?? deadline;

  function getFlagColor(event: ReviewEvent): string | undefined {
    const flag = flags.find(({ type }) => type === event.type);
    return flag && `${SEVERITY_COLORS[flag.severity]}.5`;
  }

  function getTrackPosition(event: ReviewEvent): string {
    const fraction =
      (Date.parse(event.at) - Date.parse(startedAt)) /
      Math.max(Date.parse(endedAt) - Date.parse(startedAt), 1);
    return `${clamp(fraction, 0, 1) * 100}%`;
  }

  const referencePhoto = review.events.find(
    event => event.type === 'referencePhoto' && event.hasSnapshot,
  );
  const events = review.events.filter(
    event =>
      event !== referencePhoto && (event.hasSnapshot || getFlagColor(event)),
  );
  const [selectedIndex, setSelectedIndex] = useState(() =>
    Math.max(
      events.findIndex(({ type }) => type === flags[0]?.type),
      0,
    ),
  );
  const selectedEvent = events[selectedIndex];

  function moveSelection(offset: number): void {
    setSelectedIndex(index => clamp(index + offset, 0, events.length - 1));
  }

  useShortcuts({
    ArrowLeft: () => moveSelection(-1),
    ArrowRight: () => moveSelection(1),
  });

  return (
    <Stack gap="sm">
      <div className={classes.photos}>
        <Box component="figure" m={0} className={classes.referencePhoto}>
          <EventPhoto
            event={referencePhoto}
            alt={`${review.studentName} before the exam`}
          />
          <Text component="figcaption" size="xs" c="dimmed" mt={4}>
            Reference photo
          </Text>
        </Box>
        <Box component="figure" m={0}>
          <EventPhoto
            event={selectedEvent}
            alt={`${review.studentName} during the exam`}
          />
          <Text
            component="figcaption"
            size="xs"
            c="dimmed"
            mt={4}
            aria-live="polite"
          >
            {selectedEvent
              ? describeEvent(selectedEvent)
              : 'No snapshots are stored'}
          </Text>
        </Box>
      </div>
      <div>
        <div
          className={classes.track}
          role="group"
          aria-label="Flags over time"
        >
          {selectedEvent && (
            <Box
              className={classes.cursor}
              left={getTrackPosition(selectedEvent)}
            />
          )}
          {events.map(
            (event, index) =>
              getFlagColor(event) && (
                <UnstyledButton
                  key={event.id}
                  className={classes.marker}
                  left={getTrackPosition(event)}
                  c={getFlagColor(event)}
                  title={describeEvent(event)}
                  onClick={() => setSelectedIndex(index)}
                />
              ),
          )}
        </div>
        <Group justify="space-between" mt={6} fz="xs" c="dimmed" gap="xs">
          <span>{formatTime(startedAt)} IST</span>
          <span>
            {joinParts(
              submitReason
                ? SUBMIT_REASON_LABELS[submitReason]
                : 'Still writing',
              `${formatTime(endedAt)} IST`,
            )}
          </span>
        </Group>
      </div>
      <div className={classes.thumbnails} role="group" aria-label="Snapshots">
        {events.map((event, index) => (
          <UnstyledButton
            key={event.id}
            ref={event === selectedEvent ? centerThumbnail : undefined}
            className={classes.thumbnail}
            c={getFlagColor(event)}
            mod={{ flagged: getFlagColor(event) !== undefined }}
            tabIndex={event === selectedEvent ? 0 : -1}
            aria-label={describeEvent(event)}
            aria-current={event === selectedEvent}
            onClick={() => setSelectedIndex(index)}
          >
            <EventPhoto event={event} alt="" />
          </UnstyledButton>
        ))}
      </div>
    </Stack>
  );
}
