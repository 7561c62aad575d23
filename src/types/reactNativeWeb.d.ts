import 'react-native';

// Props and styles that react-native-web supports and the phone ignores.
declare module 'react-native' {
  interface AccessibilityProps {
    'aria-current'?: 'page' | 'step';
    'aria-describedby'?: string;
    'aria-invalid'?: boolean;
    'aria-level'?: number;
    inert?: boolean;
  }

  interface PressableStateCallbackType {
    readonly hovered?: boolean;
  }

  interface PressableProps {
    onKeyDown?: (event: { key: string; preventDefault: () => void }) => void;
  }

  interface ViewStyle {
    animationKeyframes?: unknown[];
    backgroundImage?: string;
  }
}
