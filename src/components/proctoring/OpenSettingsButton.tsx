import Settings from 'lucide-react-native/icons/settings';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices } from '../../hooks/useRuntime';
import { createThemedStyles, radius, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Button, type ButtonVariant } from '../Button';
import { Card } from '../Card';

const BROWSER_STEPS = ['openMenu', 'allowDevices', 'returnHere'] as const;

interface OpenSettingsButtonProps {
  variant: ButtonVariant;
  onOpen?: () => void;
}

/** Opens the system settings on a phone. A browser page cannot, so there it shows the steps. */
export function OpenSettingsButton({
  variant,
  onOpen,
}: OpenSettingsButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { proctor } = useServices();
  const [areStepsShown, setAreStepsShown] = useState(false);

  function openSettings(): void {
    onOpen?.();
    if (proctor.openSettings) {
      proctor.openSettings();
    } else {
      setAreStepsShown(true);
    }
  }

  return (
    <>
      <Button
        label={t('proctoring.openSettings')}
        icon={Settings}
        variant={variant}
        onPress={openSettings}
      />
      {areStepsShown && (
        <View role="alert">
          <Card>
            <AppText variant="label">
              {t('proctoring.browserSteps.title')}
            </AppText>
            {BROWSER_STEPS.map((step, index) => (
              <View key={step} style={styles.step}>
                <View style={styles.number}>
                  <AppText variant="smallLabel" color="onPrimary">
                    {index + 1}
                  </AppText>
                </View>
                <AppText style={styles.text}>
                  {t(`proctoring.browserSteps.${step}`)}
                </AppText>
              </View>
            ))}
          </Card>
        </View>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  step: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  number: {
    minWidth: 26,
    minHeight: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
  text: { flex: 1 },
}));
