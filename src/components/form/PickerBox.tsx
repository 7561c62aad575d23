import type { LucideIcon } from 'lucide-react-native';
import { useId, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type View } from 'react-native';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { useFieldStyles } from './Field';

interface PickerBoxProps {
  label: string;
  valueText: string | undefined;
  placeholder?: string;
  icon: LucideIcon;
  isInvalid: boolean;
  isDisabled?: boolean;
  onPress: () => void;
  ref: Ref<View>;
}

/** A button that looks like an input and opens a picker. */
export function PickerBox({
  label,
  valueText,
  placeholder,
  icon,
  isInvalid,
  isDisabled,
  onPress,
  ref,
}: PickerBoxProps): ReactElement {
  const { t } = useTranslation();
  const styles = useFieldStyles();
  const valueId = useId();
  return (
    <Touchable
      ref={ref}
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
        {valueText ?? placeholder ?? t('common.choose')}
      </AppText>
      <Icon icon={icon} />
    </Touchable>
  );
}
