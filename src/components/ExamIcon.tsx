import type { ReactElement } from 'react';
import { getExamAppearance, useTheme } from '../theme';
import { IconTile } from './IconTile';

interface ExamIconProps {
  examCode: string;
  size?: number;
}

export function ExamIcon({ examCode, size }: ExamIconProps): ReactElement {
  const { isDark } = useTheme();
  return <IconTile {...getExamAppearance(examCode, isDark)} size={size} />;
}
