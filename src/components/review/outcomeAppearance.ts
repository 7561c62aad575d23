import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import X from 'lucide-react-native/icons/x';
import type { Schemas } from '../../services/api';
import type { Tone } from '../../theme';

export const OUTCOME_APPEARANCES: Record<
  Schemas['ReviewQuestion']['outcome'],
  { tone: Tone; icon: LucideIcon }
> = {
  correct: { tone: 'success', icon: Check },
  wrong: { tone: 'error', icon: X },
  skipped: { tone: 'neutral', icon: Minus },
  dropped: { tone: 'info', icon: Ban },
};
