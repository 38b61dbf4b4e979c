import Constants from 'expo-constants';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafetyNotice } from '../../components/feedback/SafetyNotice';
import { Card } from '../../components/layout/Card';
import { CardHeader } from '../../components/layout/CardHeader';
import { Screen } from '../../components/layout/Screen';
import { ListRow } from '../../components/lists/ListRow';
import { RowList } from '../../components/lists/RowList';
import { Sheet } from '../../components/sheets/Sheet';
import { AppText } from '../../components/text/AppText';
import { useServices } from '../../hooks/useServices';
import { useStoreSelector } from '../../hooks/useStoreValue';
import { SPACING } from '../../theme/tokens';
import { useAppNavigation } from '../routes';
import { HelpLink } from '../shared/HelpLink';
import { CarCard } from './CarCard';
import { PrivacyStatement } from './PrivacyStatement';
import { ThemePicker } from './ThemePicker';
import { Wordmark } from './Wordmark';

export function SettingsScreen() {
  const { settings } = useServices();
  const navigation = useAppNavigation();
  const currentTheme = useStoreSelector('settings', ({ theme }) => theme);
  const [openSheet, setOpenSheet] = useState<'privacy' | 'safety' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      <Screen title="Settings">
        <CarCard />
        <Card>
          <CardHeader title="Theme" />
          <ThemePicker
            value={currentTheme}
            onChange={(theme) => settings.updateSettings({ theme })}
          />
        </Card>
        <Card>
          <CardHeader title="Your data" />
          <RowList>
            <ListRow
              icon="archive-outline"
              title="Backup"
              subtitle="Export or import a file"
              onPress={() => navigation.navigate('Backup')}
            />
            <ListRow
              icon="lock-closed-outline"
              title="Privacy"
              subtitle="No account, no ads, no tracking"
              onPress={() => setOpenSheet('privacy')}
            />
          </RowList>
        </Card>
        <Card>
          <CardHeader title="Support" />
          <RowList>
            <ListRow
              icon="shield-checkmark-outline"
              title="Safety notice"
              onPress={() => setOpenSheet('safety')}
            />
            <ListRow
              icon="help-circle-outline"
              title="Help"
              onPress={() => navigation.navigate('Help')}
            />
          </RowList>
        </Card>
        <View style={styles.about}>
          <Wordmark width={126} />
          <AppText variant="caption" color="secondaryText">
            Version {Constants.expoConfig?.version}
          </AppText>
        </View>
      </Screen>
      {openSheet === 'privacy' && (
        <Sheet title="Privacy" onClose={closeSheet}>
          <PrivacyStatement />
        </Sheet>
      )}
      {openSheet === 'safety' && (
        <Sheet title="Safety notice" onClose={closeSheet}>
          <SafetyNotice />
          <HelpLink articleId="safety" label="More about safety" onOpen={closeSheet} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  about: { alignItems: 'center', gap: SPACING.tiny, paddingVertical: SPACING.medium },
});
