import type { ColorPair } from './colors';

interface ExamColors {
  light: ColorPair;
  dark: ColorPair;
}

const defaultColors: ExamColors = {
  light: { foreground: '#4A4B63', background: '#ECECF3' },
  dark: { foreground: '#CFCFE0', background: '#2E2E3A' },
};

const colorsByExamCode: Partial<Record<string, ExamColors>> = {
  MATH: {
    light: { foreground: '#1F5FD0', background: '#E4EDFF' },
    dark: { foreground: '#9DBFFF', background: '#182A4D' },
  },
  SCI: {
    light: { foreground: '#0B7A62', background: '#DDF5EE' },
    dark: { foreground: '#72D9BE', background: '#10342C' },
  },
  GK: {
    light: { foreground: '#B45309', background: '#FFEBD3' },
    dark: { foreground: '#FFBC78', background: '#402810' },
  },
  ENG: {
    light: { foreground: '#BE2A62', background: '#FFE4EE' },
    dark: { foreground: '#FFA3C4', background: '#451A2B' },
  },
  CYBER: {
    light: { foreground: '#0B7285', background: '#DAF4F9' },
    dark: { foreground: '#7FD8E8', background: '#10333A' },
  },
  TALENT: {
    light: { foreground: '#8A6100', background: '#FFF3C4' },
    dark: { foreground: '#FFD966', background: '#3A3115' },
  },
  ASTRO: {
    light: { foreground: '#343A8F', background: '#E3E5FA' },
    dark: { foreground: '#B4B9FA', background: '#24274F' },
  },
  RMO: {
    light: { foreground: '#6D3FC7', background: '#EEE6FF' },
    dark: { foreground: '#C9B0FF', background: '#30214F' },
  },
};

export function getExamColors(examCode: string): ExamColors {
  return colorsByExamCode[examCode] ?? defaultColors;
}
