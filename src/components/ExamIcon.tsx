import type { ReactElement } from 'react';
import { getExamAppearance, useTheme } from '../theme';
import { IconTile } from './IconTile';

interface ExamIconProps {
  examCode: string;
  size?: number;
  /** Keeps the light tint in the dark theme, whose tints vanish on a `HeroCard`. */
  isOnHero?: boolean;
}

export function ExamIcon({
  examCode,
  size,
  isOnHero = false,
}: ExamIconProps): ReactElement {
  const { isDark } = useTheme();
  return (
    <IconTile
      {...getExamAppearance(examCode, isDark && !isOnHero)}
      size={size}
    />
  );
}
