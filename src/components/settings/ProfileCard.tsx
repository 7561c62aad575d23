import { useNavigation } from '@react-navigation/native';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useActiveStudent } from '../../hooks/useAccount';
import { spacing, useBreakpoint } from '../../theme';
import { formatState } from '../../utils/indianStates';
import { AppText } from '../AppText';
import { Avatar } from '../Avatar';
import { Button } from '../Button';
import { HeroCard } from '../HeroCard';

export function ProfileCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isCompact, isMedium } = useBreakpoint();
  const { name, classLevel, school, city, state } = useActiveStudent();
  const details = (
    <View>
      <AppText color="onHeroSecondary">{`${t('common.classLevel', { classLevel })} · ${school}`}</AppText>
      <AppText color="onHeroSecondary">{`${city}, ${formatState(state)}`}</AppText>
    </View>
  );
  return (
    <HeroCard style={isMedium && styles.row}>
      <View style={[styles.row, isMedium && styles.fill]}>
        <Avatar name={name} size={isCompact ? 44 : 60} />
        <View style={styles.fill}>
          <AppText variant={isCompact ? 'heading' : 'subtitle'} color="onHero">
            {name}
          </AppText>
          {!isCompact && details}
        </View>
      </View>
      {isCompact && details}
      <Button
        size="small"
        icon={PencilLine}
        label={t('navigation.titles.EditProfile')}
        onPress={() => navigation.navigate('EditProfile')}
      />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  fill: { flex: 1 },
});
