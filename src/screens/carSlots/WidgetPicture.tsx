import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/text/AppText';
import { Icon } from '../../components/text/Icon';
import { findLightState } from '../../domain/controller/lightState';
import type { ResolvedCarSlot } from '../../domain/library/carSlot';
import { useStoreValue } from '../../hooks/useStoreValue';
import { layoutStyles } from '../../theme/layoutStyles';
import { ThemeContext } from '../../theme/ThemeContext';
import { DARK_COLORS, RADII, SPACING } from '../../theme/tokens';
import { SlotTile } from './SlotTile';

function WidgetButton({
  fill = DARK_COLORS.controlFill,
  children,
}: {
  fill?: string;
  children: ReactNode;
}) {
  return (
    <View style={[layoutStyles.center, styles.button, { backgroundColor: fill }]}>{children}</View>
  );
}

/** The picture has a fixed size, so its text does not follow the text size setting. */
function WidgetText({ children }: { children: string }) {
  return (
    <AppText variant="captionStrong" allowFontScaling={false}>
      {children}
    </AppText>
  );
}

/** The two car widgets. A car's screen is dark whatever the phone's theme is. */
export function WidgetPicture({ slots }: { slots: readonly ResolvedCarSlot[] }) {
  const { controller } = useStoreValue('slotInstallation');
  const lights = findLightState(useStoreValue('lastLights'), controller?.id);
  return (
    <ThemeContext value={DARK_COLORS}>
      <View accessible role="img" aria-label="The Controls and Slots widgets" style={styles.screen}>
        <View style={styles.widget}>
          <WidgetText>{lights ? `Grille · ${lights.brightness}%` : 'Grille'}</WidgetText>
          <View style={styles.row}>
            <WidgetButton fill={lights?.on ? DARK_COLORS.powerOn : undefined}>
              <WidgetText>On</WidgetText>
            </WidgetButton>
            <WidgetButton>
              <WidgetText>Off</WidgetText>
            </WidgetButton>
          </View>
          <View style={styles.row}>
            <WidgetButton>
              <Icon name="remove" />
            </WidgetButton>
            <WidgetButton>
              <Icon name="add" />
            </WidgetButton>
          </View>
        </View>
        <View style={styles.widget}>
          {[0, 2, 4].map((firstIndex) => (
            <View key={firstIndex} style={styles.row}>
              {slots.slice(firstIndex, firstIndex + 2).map((slot) => (
                <SlotTile key={slot.index} slot={slot} style={layoutStyles.fill} />
              ))}
            </View>
          ))}
        </View>
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  screen: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: 10,
    padding: 10,
    borderRadius: RADII.tile,
    backgroundColor: DARK_COLORS.previewBackground,
  },
  widget: {
    flex: 1,
    maxWidth: 160,
    aspectRatio: 1,
    gap: 6,
    padding: SPACING.small,
    borderRadius: 16,
    backgroundColor: DARK_COLORS.card,
  },
  row: { flex: 1, flexDirection: 'row', gap: 6 },
  button: { flex: 1, borderRadius: RADII.tile },
});
