export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radius = { control: 12, card: 16, hero: 20, pill: 999 };

export const sizes = {
  touchTarget: 48,
  button: 52,
  option: 56,
  banner: 36,
  icon: 20,
};

/** Minimum window widths. From `wide` the tab bar becomes a side rail. */
export const breakpoints = { regular: 360, medium: 600, wide: 900 };

/** Maximum widths of a screen's content, padding included. */
export const contentWidths = { form: 520, reading: 800, wide: 1160 };

export type ContentWidth = keyof typeof contentWidths;

/** Values for the `boxShadow` style. */
export const shadows = {
  card: '0 1px 4px rgba(26, 26, 46, 0.06)',
  floating: '0 6px 20px rgba(26, 26, 46, 0.16)',
};

/** The style of text that only screen readers present. iOS skips a view of opacity 0. */
export const visuallyHidden = {
  position: 'absolute',
  width: 1,
  height: 1,
  overflow: 'hidden',
} as const;
