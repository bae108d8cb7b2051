import { alpha, colorsTuple, createTheme, darken } from '@mantine/core';
import colours from './colours';
import classes from './theme.module.css';

const SYSTEM_FONT =
  "system-ui, -apple-system, 'Apple SD Gothic Neo', 'Noto Sans KR', 'Malgun Gothic', sans-serif";

const field = { defaultProps: { size: 'md', radius: 'xl', errorProps: { role: 'alert' } } };

export const theme = createTheme({
  colors: { brand: colorsTuple(colours.orange), ink: colorsTuple(colours.ink) },
  primaryColor: 'brand',
  black: colours.ink,
  autoContrast: true,
  respectReducedMotion: true,
  cursorType: 'pointer',
  fontFamily: SYSTEM_FONT,
  headings: {
    fontFamily: `Kanit, ${SYSTEM_FONT}`,
    fontWeight: '600',
    sizes: {
      h1: { fontSize: '1.625rem', lineHeight: '1.25' },
      h2: { fontSize: '1.625rem', lineHeight: '1.25' },
    },
  },
  radius: { sm: '0.5rem', md: '0.75rem', lg: '1.25rem', xl: '1.625rem' },
  shadows: { xs: '0 1px 4px rgb(0 0 0 / 8%)' },
  components: {
    ActionIcon: {
      defaultProps: { size: 44, radius: 'xl', variant: 'subtle', color: 'ink' },
    },
    Button: {
      defaultProps: { size: 'md', radius: 'xl' },
      classNames: { root: classes.button, loader: classes.buttonLoader },
    },
    Checkbox: { classNames: { label: classes.checkboxLabel } },
    Chip: { defaultProps: { icon: null }, classNames: { label: classes.chip } },
    CloseButton: { defaultProps: { size: 44, iconSize: 24, radius: 'xl' } },
    Input: { classNames: { wrapper: classes.input, section: classes.inputSection } },
    InputWrapper: {
      defaultProps: { inputWrapperOrder: ['label', 'input', 'error', 'description'] },
      classNames: { label: classes.label, description: classes.note, error: classes.note },
    },
    Modal: {
      defaultProps: {
        centered: true,
        radius: 'lg',
        xOffset: 12,
        transitionProps: { exitDuration: 0 },
      },
    },
    // Mantine's <header> would be a second banner landmark on the page.
    ModalHeader: { defaultProps: { component: 'div', py: 'xs', pr: 6 } },
    ModalTitle: { defaultProps: { ff: 'heading', fz: 22, fw: 600, lh: 1.25 } },
    NativeSelect: field,
    Notification: {
      defaultProps: { role: 'status', color: 'ink', radius: 'lg', withCloseButton: false },
      classNames: { root: classes.toast, icon: classes.toastIcon, description: classes.toastText },
    },
    Notifications: { classNames: { root: classes.toasts } },
    Paper: { defaultProps: { radius: 'md', shadow: 'xs' } },
    PasswordInput: field,
    Skeleton: { classNames: { root: classes.skeleton } },
    Textarea: { defaultProps: { ...field.defaultProps, radius: 'md' } },
    TextInput: field,
  },
});

// Style sheets read each colour as var(--hanip-<name>).
export function cssVariables() {
  const named = Object.entries(colours).map(([name, colour]) => [`--hanip-${name}`, colour]);
  return {
    variables: Object.fromEntries(named),
    light: {
      '--mantine-color-text': colours.text,
      '--mantine-color-dimmed': colours.quiet,
      '--mantine-color-placeholder': colours.quiet,
      '--mantine-color-error': colours.bad,
      '--mantine-color-anchor': colours.link,
      '--mantine-color-default-border': colours.line,
      '--mantine-color-brand-filled-hover': darken(colours.orange, 0.06),
      '--mantine-color-brand-light': colours.cream,
      '--mantine-color-brand-light-hover': darken(colours.cream, 0.03),
      '--mantine-color-brand-light-color': colours.link,
      '--mantine-color-ink-filled-hover': colours.text,
      '--mantine-color-ink-light-hover': alpha(colours.ink, 0.08),
    },
    dark: {},
  };
}
