import { createTheme, rem } from '@mantine/core';
import { lightColors } from '../../../src/theme/colors';
import classes from './components.module.css';

// Poppins supplies the Devanagari letters that Metropolis lacks.
const FONT_FAMILY = 'Metropolis, Poppins, system-ui, sans-serif';

/** The default portal is outside every landmark. */
const MAIN_PORTAL_PROPS = { target: 'main' };

export const theme = createTheme({
  black: lightColors.text,
  // prettier-ignore
  colors: {
    amber: ['#FFFBEE', '#FFF6DA', '#FFE7A0', '#FFD966', '#FBCB55', '#F9BF44', '#F6B432', '#EBA417', '#D99100', '#7A4F00'],
    yellow: ['#FFF8E6', '#FFF0CC', '#FFE3A3', '#FFD27A', '#FBC14F', '#F7B32B', '#F0A500', '#D99100', '#A66F00', '#7A4F00'],
    green: ['#F0FAF4', '#E2F5EA', '#B5E8CA', '#7FDCA6', '#5CCB8C', '#2FA566', '#1B7F4B', '#17693F', '#145634', '#143323'],
    red: ['#FEF3F2', '#FDE7E5', '#FFCFC9', '#FFB4AB', '#F07F75', '#DE5047', '#C62828', '#B3261E', '#8C1D18', '#451C19'],
    blue: ['#EDFAFC', '#DAF4F9', '#AEE7F1', '#7FD8E8', '#46B7CC', '#1C93A9', '#0B7285', '#0A6171', '#0B4D59', '#10333A'],
    gray: ['#FBFAF6', '#F5F4EF', '#EEECE5', '#E6E4DC', '#C9C7BD', '#8C8CA3', '#5F6072', '#4A4B63', '#33335C', '#1A1A2E'],
    dark: ['#F5F5F7', '#D4D4DB', '#B0B0BA', '#85858F', '#3F3F45', '#35353A', '#2A2A2D', '#1E1E1E', '#171717', '#121212'],
  },
  primaryColor: 'amber',
  primaryShade: 6,
  autoContrast: true,
  cursorType: 'pointer',
  respectReducedMotion: true,
  fontFamily: FONT_FAMILY,
  fontSizes: {
    xs: rem(13),
    sm: rem(14),
    md: rem(15),
    lg: rem(18),
    xl: rem(22),
  },
  headings: {
    fontFamily: FONT_FAMILY,
    sizes: {
      h1: { fontSize: rem(26), lineHeight: '1.25', fontWeight: '800' },
      h2: { fontSize: rem(18), lineHeight: '1.35' },
      h3: { fontSize: rem(15), lineHeight: '1.35' },
    },
  },
  radius: { xs: rem(4), sm: rem(8), md: rem(12), lg: rem(16), xl: rem(32) },
  spacing: { xs: rem(8), sm: rem(12), md: rem(16), lg: rem(24), xl: rem(32) },
  shadows: { xs: '0 1px 3px rgba(26, 26, 46, 0.06)' },
  components: {
    Alert: {
      classNames: { body: classes.alertBody, message: classes.alertMessage },
    },
    Anchor: { defaultProps: { underline: 'always', inherit: true } },
    Badge: {
      defaultProps: { variant: 'light', color: 'gray', size: 'lg' },
      classNames: { root: classes.badge },
    },
    Button: {
      classNames: { root: classes.button, loader: classes.buttonLoader },
    },
    Card: {
      defaultProps: { withBorder: true, radius: 'lg', shadow: 'xs' },
      classNames: { root: classes.card },
    },
    Checkbox: {
      defaultProps: { radius: 'xs' },
      classNames: { input: classes.choice },
    },
    CloseButton: { defaultProps: { 'aria-label': 'Close' } },
    Input: { classNames: { input: classes.input } },
    InputWrapper: {
      defaultProps: {
        inputWrapperOrder: ['label', 'input', 'error', 'description'],
      },
      classNames: {
        label: classes.inputLabel,
        description: classes.inputNote,
        error: classes.inputNote,
      },
    },
    Menu: {
      defaultProps: {
        shadow: 'md',
        withInitialFocusPlaceholder: false,
        portalProps: MAIN_PORTAL_PROPS,
      },
      classNames: { dropdown: classes.menuDropdown, item: classes.menuItem },
    },
    Modal: {
      defaultProps: { centered: true, radius: 'lg', padding: 'lg' },
      classNames: { content: classes.modalContent, title: classes.modalTitle },
    },
    Radio: { classNames: { radio: classes.choice } },
    SegmentedControl: { classNames: { label: classes.segmentLabel } },
    Switch: {
      defaultProps: { withThumbIndicator: false },
      classNames: {
        track: classes.switchTrack,
        thumb: classes.switchThumb,
        label: classes.switchLabel,
      },
    },
    Table: {
      defaultProps: { verticalSpacing: 10, horizontalSpacing: 'md' },
      classNames: { thead: classes.tableHeader },
    },
    Tabs: {
      classNames: {
        list: classes.tabList,
        tab: classes.tab,
        tabLabel: classes.tabLabel,
        tabSection: classes.tabSection,
      },
    },
    Text: { defaultProps: { size: 'sm' } },
    Tooltip: {
      defaultProps: {
        withArrow: true,
        portalProps: MAIN_PORTAL_PROPS,
        events: { hover: true, focus: true, touch: false },
      },
    },
  },
});
