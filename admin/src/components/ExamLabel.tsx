import { Group, ThemeIcon } from '@mantine/core';
import {
  Award,
  BookOpen,
  Calculator,
  Cpu,
  FlaskConical,
  Globe,
  Lightbulb,
  Sigma,
  Telescope,
  type LucideIcon,
} from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import { getExamColors } from '../../../src/theme/examColors';
import { CellText } from './CellText';

const ICONS_BY_EXAM_CODE: Partial<Record<string, LucideIcon>> = {
  MATH: Calculator,
  SCI: FlaskConical,
  GK: Globe,
  ENG: BookOpen,
  CYBER: Cpu,
  TALENT: Lightbulb,
  ASTRO: Telescope,
  RMO: Sigma,
};

export function ExamIcon({
  examCode,
  size = 36,
}: {
  examCode: string;
  size?: number;
}): ReactElement {
  const Icon = ICONS_BY_EXAM_CODE[examCode] ?? Award;
  const { light, dark } = getExamColors(examCode);
  return (
    <ThemeIcon
      size={size}
      radius={size * 0.3}
      c={`light-dark(${light.foreground}, ${dark.foreground})`}
      bg={`light-dark(${light.background}, ${dark.background})`}
    >
      <Icon size={size / 2} />
    </ThemeIcon>
  );
}

interface ExamLabelProps {
  examCode: string;
  title: string;
  subtitle?: ReactNode;
}

/** The first cell of a row about an exam, a paper or a session. */
export function ExamLabel({
  examCode,
  title,
  subtitle,
}: ExamLabelProps): ReactElement {
  return (
    <Group gap="sm" wrap="nowrap">
      <ExamIcon examCode={examCode} />
      <CellText primary={title} secondary={subtitle} isBold />
    </Group>
  );
}
