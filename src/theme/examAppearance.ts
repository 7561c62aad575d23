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

export interface ExamAppearance extends ColorPair {
  icon: LucideIcon;
}

interface ExamTokens {
  icon: LucideIcon;
  light: ColorPair;
  dark: ColorPair;
}

const defaultTokens: ExamTokens = {
  icon: Award,
  light: { foreground: '#4A4B63', background: '#ECECF3' },
  dark: { foreground: '#CFCFE0', background: '#2E2E3A' },
};

const tokensByExamCode: Partial<Record<string, ExamTokens>> = {
  MATH: {
    icon: Calculator,
    light: { foreground: '#1F5FD0', background: '#E4EDFF' },
    dark: { foreground: '#9DBFFF', background: '#182A4D' },
  },
  SCI: {
    icon: FlaskConical,
    light: { foreground: '#0B7A62', background: '#DDF5EE' },
    dark: { foreground: '#72D9BE', background: '#10342C' },
  },
  GK: {
    icon: Globe,
    light: { foreground: '#B45309', background: '#FFEBD3' },
    dark: { foreground: '#FFBC78', background: '#402810' },
  },
  ENG: {
    icon: BookOpen,
    light: { foreground: '#BE2A62', background: '#FFE4EE' },
    dark: { foreground: '#FFA3C4', background: '#451A2B' },
  },
  CYBER: {
    icon: Cpu,
    light: { foreground: '#0B7285', background: '#DAF4F9' },
    dark: { foreground: '#7FD8E8', background: '#10333A' },
  },
  TALENT: {
    icon: Lightbulb,
    light: { foreground: '#8A6100', background: '#FFF3C4' },
    dark: { foreground: '#FFD966', background: '#3A3115' },
  },
  ASTRO: {
    icon: Telescope,
    light: { foreground: '#343A8F', background: '#E3E5FA' },
    dark: { foreground: '#B4B9FA', background: '#24274F' },
  },
  RMO: {
    icon: Sigma,
    light: { foreground: '#6D3FC7', background: '#EEE6FF' },
    dark: { foreground: '#C9B0FF', background: '#30214F' },
  },
};

/** An exam with an unknown `examCode` gets a neutral colour and a rosette. */
export function getExamAppearance(
  examCode: string,
  isDark: boolean,
): ExamAppearance {
  const { icon, light, dark } = tokensByExamCode[examCode] ?? defaultTokens;
  return { icon, ...(isDark ? dark : light) };
}
