import type { LucideIcon } from 'lucide-react-native';
import Award from 'lucide-react-native/icons/award';
import BookOpen from 'lucide-react-native/icons/book-open';
import Calculator from 'lucide-react-native/icons/calculator';
import Cpu from 'lucide-react-native/icons/cpu';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Globe from 'lucide-react-native/icons/globe';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Sigma from 'lucide-react-native/icons/sigma';
import Telescope from 'lucide-react-native/icons/telescope';
import type { ColorPair } from './colors';
import { getExamColors } from './examColors';

export interface ExamAppearance extends ColorPair {
  icon: LucideIcon;
}

const iconsByExamCode: Partial<Record<string, LucideIcon>> = {
  MATH: Calculator,
  SCI: FlaskConical,
  GK: Globe,
  ENG: BookOpen,
  CYBER: Cpu,
  TALENT: Lightbulb,
  ASTRO: Telescope,
  RMO: Sigma,
};

/** An exam with an unknown `examCode` gets a neutral colour and a rosette. */
export function getExamAppearance(
  examCode: string,
  isDark: boolean,
): ExamAppearance {
  const { light, dark } = getExamColors(examCode);
  const icon = iconsByExamCode[examCode] ?? Award;
  return { icon, ...(isDark ? dark : light) };
}
