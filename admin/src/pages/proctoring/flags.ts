import type { MantineColor } from '@mantine/core';
import {
  CameraOff,
  CloudUpload,
  Image,
  ImageOff,
  LogOut,
  Smartphone,
  SquareUser,
  UserRoundX,
  Users,
  Volume2,
  type LucideIcon,
} from 'lucide-react';
import type { Schemas } from '../../api/types';
import type { StatusAppearance } from '../../components/StatusBadge';

type Flag = Schemas['ReviewFlag'];

interface TypeAppearance {
  label: string;
  icon: LucideIcon;
}

export const FLAG_TYPES: Record<Flag['type'], TypeAppearance> = {
  multipleFaces: { label: 'Two faces', icon: Users },
  lateUpload: { label: 'Late upload', icon: CloudUpload },
  silentClient: { label: 'Few snapshots', icon: ImageOff },
  sharedAccount: { label: 'Shared account', icon: Users },
  deviceChanged: { label: 'Device changed', icon: Smartphone },
  appBackgrounded: { label: 'Left app', icon: LogOut },
  noFace: { label: 'No face', icon: UserRoundX },
  cameraLost: { label: 'Camera lost', icon: CameraOff },
  loudAudio: { label: 'Loud audio', icon: Volume2 },
};

export const EVENT_TYPES: Record<
  Schemas['ReviewEvent']['type'],
  TypeAppearance
> = {
  ...FLAG_TYPES,
  snapshot: { label: 'Snapshot', icon: Image },
  referencePhoto: { label: 'New reference photo', icon: SquareUser },
};

export const SEVERITY_COLORS: Record<Flag['severity'], MantineColor> = {
  high: 'red',
  medium: 'yellow',
  low: 'gray',
};

export function describeFlag({
  type,
  count,
  severity,
}: Flag): StatusAppearance {
  const { label } = FLAG_TYPES[type];
  return {
    label: count > 1 ? `${label} × ${count}` : label,
    color: SEVERITY_COLORS[severity],
  };
}
