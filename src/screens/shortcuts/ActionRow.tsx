import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { ListRow, type ListRowProps } from '../../components/lists/ListRow';
import { AppText } from '../../components/text/AppText';
import { useServices } from '../../hooks/useServices';
import { useTask } from '../../hooks/useTask';
import { layoutStyles } from '../../theme/layoutStyles';
import { useColors } from '../../theme/ThemeContext';
import { OUTLINE_WIDTH, RADII, SPACING } from '../../theme/tokens';
import { PLATFORM_GUIDE, type ListedAction } from './platformGuides';

interface ActionRowProps extends Pick<ListRowProps, 'title' | 'icon' | 'leading'> {
  action: ListedAction;
  /** Why the action's item cannot run on the bound controller. */
  rejectionReason?: string | null;
}

/** The whole row is the Try button. */
export function ActionRow({ action, rejectionReason, ...rowProps }: ActionRowProps) {
  const { lightActions } = useServices();
  const { isRunning, runTask } = useTask();
  const colors = useColors();
  const subtitle = rejectionReason ?? PLATFORM_GUIDE.formatUsage(action, rowProps.title);

  function tryAction() {
    if (!isRunning) runTask(() => lightActions.tryAction(action));
  }

  return (
    <ListRow
      {...rowProps}
      aria-label={`Try ${rowProps.title}, ${subtitle}`}
      aria-busy={isRunning}
      subtitle={subtitle}
      subtitleColor={rejectionReason ? 'warningText' : 'secondaryText'}
      onPress={tryAction}
      trailing={
        <View style={[layoutStyles.center, styles.pill, { borderColor: colors.outline }]}>
          {isRunning ? (
            <ActivityIndicator aria-hidden color={colors.text} />
          ) : (
            <AppText variant="label">Try</AppText>
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  pill: {
    minWidth: 56,
    minHeight: 36,
    paddingHorizontal: SPACING.medium,
    borderWidth: OUTLINE_WIDTH,
    borderRadius: RADII.pill,
  },
});
