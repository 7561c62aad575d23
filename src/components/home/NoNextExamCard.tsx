import { useNavigation } from '@react-navigation/native';
import Award from 'lucide-react-native/icons/award';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { HeroCard } from '../HeroCard';

export function NoNextExamCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <HeroCard watermark={Award}>
      <View style={styles.text}>
        <AppText variant="caption" color="onHeroSecondary">
          {t('exams.catalogue.empty.enrolled')}
        </AppText>
        <AppText variant="subtitle" color="onHero" headingLevel={2}>
          {t('home.noNextExam.title')}
        </AppText>
      </View>
      <Button
        size="small"
        label={t('home.noNextExam.action')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Exams' })}
        style={styles.button}
      />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  text: { gap: 2 },
  button: { alignSelf: 'flex-start' },
});
