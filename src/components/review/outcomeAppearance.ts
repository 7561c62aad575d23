import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Minus from 'lucide-react-native/icons/minus';
import X from 'lucide-react-native/icons/x';
import type { Schemas } from '../../services/api';
import type { Tone } from '../../theme';

/** `unanswered` is a practice question whose answer is still hidden. */
export type Outcome = Schemas['ReviewQuestion']['outcome'] | 'unanswered';

export const OUTCOME_APPEARANCES: Record<
  Outcome,
  { tone: Tone; icon: LucideIcon }
> = {
  correct: { tone: 'success', icon: Check },
  wrong: { tone: 'error', icon: X },
  skipped: { tone: 'neutral', icon: Minus },
  dropped: { tone: 'info', icon: Ban },
  unanswered: { tone: 'neutral', icon: CircleDashed },
};
