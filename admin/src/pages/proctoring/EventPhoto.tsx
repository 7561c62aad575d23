import { ImageOff } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { API_PREFIX } from '../../api/client';
import type { Schemas } from '../../api/types';
import { EVENT_TYPES } from './flags';
import classes from './Review.module.css';

interface EventPhotoProps {
  event: Schemas['ReviewEvent'] | undefined;
  alt: string;
}

/** An event without a photo shows its type instead. */
export function EventPhoto({ event, alt }: EventPhotoProps): ReactElement {
  const [failedEventId, setFailedEventId] = useState<string | null>(null);
  if (event?.hasSnapshot && event.id !== failedEventId) {
    return (
      <img
        key={event.id}
        className={classes.frame}
        src={`${API_PREFIX}/admin/proctoring/events/${event.id}/snapshot`}
        alt={alt}
        loading="lazy"
        onError={() => setFailedEventId(event.id)}
      />
    );
  }
  const { icon: Icon, label } =
    event && !event.hasSnapshot
      ? EVENT_TYPES[event.type]
      : { icon: ImageOff, label: event ? 'Didn’t load' : 'No photo' };
  return (
    <span className={classes.frame}>
      <Icon size={22} strokeWidth={1.5} />
      {label}
    </span>
  );
}
