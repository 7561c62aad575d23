import CircleCheck from 'lucide-react-native/icons/circle-check';
import Plus from 'lucide-react-native/icons/plus';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAccount } from '../../hooks/useAccount';
import { MAX_STUDENT_COUNT } from '../../services/account/studentLimits';
import { useTheme } from '../../theme';
import { Avatar } from '../Avatar';
import { Divider } from '../Divider';
import { Icon } from '../Icon';
import { IconTile } from '../IconTile';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';
import { Touchable } from '../Touchable';

const AVATAR_SIZE = 40;

interface StudentListProps {
  onSelect: (studentId: string) => void;
  /** Without it, the list has no "Add a child" row. */
  onAdd?: () => void;
}

export function StudentList({
  onSelect,
  onAdd,
}: StudentListProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const students = useAccount(state => state.account?.students) ?? [];
  const activeStudentId = useAccount(state => state.activeStudent?.id);
  return (
    <ListCard>
      <View role="radiogroup" aria-label={t('profile.children')}>
        {students.map(({ id, name, classLevel, pendingDeletion }, index) => {
          const isActive = id === activeStudentId;
          return (
            <Fragment key={id}>
              {index > 0 && <Divider />}
              <Touchable
                role="radio"
                aria-checked={isActive}
                onPress={() => onSelect(id)}
              >
                <ListRow
                  leading={
                    <Avatar
                      name={name}
                      size={AVATAR_SIZE}
                      variant={isActive ? 'primary' : 'muted'}
                    />
                  }
                  title={name}
                  subtitle={
                    pendingDeletion
                      ? t('deletion.requested')
                      : t('common.classLevel', { classLevel })
                  }
                  trailing={
                    isActive && (
                      <Icon
                        icon={CircleCheck}
                        size={24}
                        color={colors.success}
                      />
                    )
                  }
                />
              </Touchable>
            </Fragment>
          );
        })}
      </View>
      {onAdd && students.length < MAX_STUDENT_COUNT && (
        <ListRow
          leading={
            <IconTile
              icon={Plus}
              size={AVATAR_SIZE}
              isRound
              {...colors.tones.accent}
            />
          }
          title={t('navigation.titles.AddStudent')}
          subtitle={t('profile.studentLimit', { limit: MAX_STUDENT_COUNT })}
          onPress={onAdd}
        />
      )}
    </ListCard>
  );
}
