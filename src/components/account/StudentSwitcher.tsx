import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAccount, useActiveStudent } from '../../hooks/useAccount';
import {
  createThemedStyles,
  radius,
  shadows,
  sizes,
  spacing,
} from '../../theme';
import { getFirstName } from '../../utils/names';
import { AppText } from '../AppText';
import { Avatar } from '../Avatar';
import { Icon } from '../Icon';
import { Sheet } from '../Sheet';
import { Touchable } from '../Touchable';
import { StudentList } from './StudentList';

/** A chip that names the active student and opens the list of siblings. */
export function StudentSwitcher(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { name, classLevel } = useActiveStudent();
  const selectStudent = useAccount(state => state.selectStudent);
  const [isOpen, setIsOpen] = useState(false);
  const deferredAction = useRef<() => void>(undefined);

  // A switch unmounts this screen, which must not happen while its sheet is presented.
  function closeSheet(action?: () => void): void {
    deferredAction.current = action;
    setIsOpen(false);
  }

  function runDeferredAction(): void {
    deferredAction.current?.();
    deferredAction.current = undefined;
  }

  return (
    <>
      <Touchable
        aria-label={t('profile.switcher.label', {
          name: getFirstName(name),
          classLevel,
        })}
        onPress={() => setIsOpen(true)}
        style={styles.chip}
      >
        <Avatar name={name} />
        <View style={styles.text}>
          <AppText variant="label" numberOfLines={1}>
            {getFirstName(name)}
          </AppText>
          <AppText variant="caption" color="secondaryText" numberOfLines={1}>
            {t('common.classLevel', { classLevel })}
          </AppText>
        </View>
        <Icon icon={ChevronDown} />
      </Touchable>
      <Sheet
        isVisible={isOpen}
        onClose={() => closeSheet()}
        onHidden={runDeferredAction}
        title={t('profile.switcher.title')}
      >
        <StudentList
          onSelect={studentId => closeSheet(() => selectStudent(studentId))}
          onAdd={() => closeSheet(() => navigation.navigate('AddStudent'))}
        />
      </Sheet>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
    minWidth: 226,
    minHeight: sizes.touchTarget,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: spacing.xs,
    paddingLeft: 6,
    paddingRight: spacing.md,
    borderRadius: radius.control + 2,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  text: { flexGrow: 1, flexShrink: 1 },
}));
