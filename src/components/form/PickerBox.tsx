import type { LucideIcon } from 'lucide-react-native';
import {
  useContext,
  useId,
  useImperativeHandle,
  useRef,
  type ReactElement,
  type Ref,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type View } from 'react-native';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { ScreenLayoutContext } from '../screenLayout';
import { Touchable } from '../Touchable';
import { useFieldStyles } from './Field';

interface PickerBoxProps {
  label: string;
  valueText: string | undefined;
  icon: LucideIcon;
  isInvalid: boolean;
  isDisabled?: boolean;
  onPress: () => void;
  /** The form focuses its first invalid field through this. */
  ref: Ref<{ focus: () => void }>;
}

/** A button that looks like an input and opens a picker. */
export function PickerBox({
  label,
  valueText,
  icon,
  isInvalid,
  isDisabled,
  onPress,
  ref,
}: PickerBoxProps): ReactElement {
  const { t } = useTranslation();
  const styles = useFieldStyles();
  const valueId = useId();
  const viewRef = useRef<View>(null);
  const { scrollToView } = useContext(ScreenLayoutContext);
  useImperativeHandle(ref, () => ({
    focus() {
      if (viewRef.current) {
        viewRef.current.focus();
        // On a phone, focus() scrolls only to a text input.
        scrollToView?.(viewRef.current);
      }
    },
  }));
  return (
    <Touchable
      ref={viewRef}
      aria-label={label}
      aria-describedby={valueId}
      accessibilityValue={{ text: valueText }}
      disabled={isDisabled}
      onPress={() => {
        Keyboard.dismiss();
        onPress();
      }}
      style={[
        styles.box,
        isInvalid && styles.invalidBox,
        isDisabled && styles.disabledBox,
      ]}
    >
      <AppText
        id={valueId}
        variant="lead"
        color={valueText ? 'text' : 'secondaryText'}
        style={styles.value}
      >
        {valueText ?? t('common.choose')}
      </AppText>
      <Icon icon={icon} />
    </Touchable>
  );
}
