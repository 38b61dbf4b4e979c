import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { useAnnouncement } from '../../components/feedback/useAnnouncement';
import { ListRow } from '../../components/lists/ListRow';
import { useColors } from '../../theme/ThemeContext';

interface ProgressStateProps {
  title: string;
  message: string;
  onCancel: () => void;
}

export function ProgressState({ title, message, onCancel }: ProgressStateProps) {
  const colors = useColors();
  useAnnouncement(title);
  return (
    <>
      <View style={styles.row}>
        <ListRow
          title={title}
          subtitle={message}
          leading={<ActivityIndicator aria-hidden size="large" color={colors.accentText} />}
        />
      </View>
      <Button variant="secondary" label="Cancel" onPress={onCancel} />
    </>
  );
}

const styles = StyleSheet.create({ row: { marginVertical: -4 } });
