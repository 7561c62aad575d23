export const SEVERITIES = ['high', 'medium', 'low'] as const;

export type Severity = (typeof SEVERITIES)[number];

/** Flags of equal severity are listed in this order. */
export const FLAG_TYPES = [
  'multipleFaces',
  'lateUpload',
  'silentClient',
  'sharedAccount',
  'deviceChanged',
  'appBackgrounded',
  'noFace',
  'cameraLost',
  'loudAudio',
] as const;

export type FlagType = (typeof FLAG_TYPES)[number];

export type FlagCounts = Record<FlagType, number>;

export interface ReviewFlag {
  type: FlagType;
  count: number;
  severity: Severity;
}

/** The count at which a flag reaches each severity. `noFace` and `loudAudio` are never high, because dim or noisy rooms cause false positives. */
export const SEVERITY_THRESHOLDS: Record<
  FlagType,
  Partial<Record<Severity, number>>
> = {
  multipleFaces: { high: 1 },
  lateUpload: { high: 1 },
  silentClient: { medium: 1 },
  sharedAccount: { medium: 1 },
  deviceChanged: { medium: 1 },
  appBackgrounded: { low: 1, medium: 3, high: 5 },
  noFace: { low: 1, medium: 3 },
  cameraLost: { low: 1, medium: 3 },
  loudAudio: { low: 1 },
};

/** The flags that an attempt has, most severe first. */
export function listFlags(counts: FlagCounts): ReviewFlag[] {
  const flags = FLAG_TYPES.flatMap(type => {
    const count = counts[type];
    const severity = SEVERITIES.find(
      level => count >= (SEVERITY_THRESHOLDS[type][level] ?? Infinity),
    );
    return severity ? [{ type, count, severity }] : [];
  });
  return SEVERITIES.flatMap(severity =>
    flags.filter(flag => flag.severity === severity),
  );
}
