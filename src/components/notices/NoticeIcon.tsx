import type { LucideIcon } from 'lucide-react-native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Megaphone from 'lucide-react-native/icons/megaphone';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import type { Schemas } from '../../services/api';
import { useTheme, type Tone } from '../../theme';
import { ExamIcon } from '../ExamIcon';
import { IconTile } from '../IconTile';

type Notice = Schemas['Notice'];

const APPEARANCE_BY_KIND: Record<
  Notice['kind'],
  { icon: LucideIcon; tone: Tone }
> = {
  announcement: { icon: Megaphone, tone: 'warning' },
  resultPublished: { icon: Trophy, tone: 'success' },
  resultRevised: { icon: RefreshCw, tone: 'info' },
  sessionRescheduled: { icon: CalendarClock, tone: 'info' },
  sessionCancelled: { icon: CalendarX, tone: 'error' },
};

export function NoticeIcon({
  notice: { kind, exam },
}: {
  notice: Notice;
}): ReactElement {
  const { colors } = useTheme();
  const { icon, tone } = APPEARANCE_BY_KIND[kind];
  return kind === 'announcement' && exam ? (
    <ExamIcon examCode={exam.code} />
  ) : (
    <IconTile icon={icon} {...colors.tones[tone]} />
  );
}
