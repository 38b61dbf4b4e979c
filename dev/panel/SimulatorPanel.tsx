import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Touchable } from '../../src/components/controls/Touchable';
import { Icon } from '../../src/components/text/Icon';
import { layoutStyles } from '../../src/theme/layoutStyles';
import { DARK_COLORS, RADII, SPACING } from '../../src/theme/tokens';
import type { SimulatedControllers } from '../simulator/controllers';
import type { StandIns } from '../standIns/createStandIns';
import { BackupSection } from './BackupSection';
import { FaultsSection } from './FaultsSection';
import { FirmwareSection } from './FirmwareSection';
import { FramesSection } from './FramesSection';
import { LightActionSection } from './LightActionSection';
import { LinkSection } from './LinkSection';
import { OptionChips } from './OptionChips';

const CONTROLLER_SECTIONS = ['Frames', 'Faults', 'Link'];
const SECTIONS = [...CONTROLLER_SECTIONS, 'Firmware', 'Widgets', 'Files'];
/** The tab fits into the screen margin, so it covers none of the app's controls. */
const TAB_WIDTH = 14;

export function SimulatorPanel({ standIns }: { standIns: StandIns }) {
  const [isOpen, setIsOpen] = useState(false);
  const [section, setSection] = useState('Frames');
  const [controllerKey, setControllerKey] = useState<keyof SimulatedControllers>('full');
  const controller = standIns.controllers[controllerKey];

  return (
    <View testID="simulator" style={styles.overlay}>
      {isOpen && (
        <ScrollView style={styles.panel} contentContainerStyle={styles.content}>
          <OptionChips
            label="Simulator"
            options={SECTIONS}
            selectedOption={section}
            onSelect={setSection}
          />
          {CONTROLLER_SECTIONS.includes(section) && (
            <OptionChips
              label={`Controller: ${controller.name}`}
              options={['full', 'old', 'coded']}
              selectedOption={controllerKey}
              onSelect={setControllerKey}
            />
          )}
          {section === 'Frames' && <FramesSection controller={controller} />}
          {section === 'Faults' && <FaultsSection controller={controller} />}
          {section === 'Link' && <LinkSection standIns={standIns} controller={controller} />}
          {section === 'Firmware' && <FirmwareSection standIns={standIns} />}
          {section === 'Widgets' && <LightActionSection standIns={standIns} />}
          {section === 'Files' && <BackupSection standIns={standIns} />}
        </ScrollView>
      )}
      <Touchable
        aria-label="Simulator"
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        style={[layoutStyles.center, styles.tab]}
      >
        <Icon name={isOpen ? 'close' : 'construct'} size={12} color="background" />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    top: '30%',
    right: 0,
    bottom: '15%',
    left: SPACING.small,
    flexDirection: 'row',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  panel: {
    maxWidth: 380,
    borderWidth: 2,
    borderColor: DARK_COLORS.warningText,
    borderRadius: RADII.card,
    backgroundColor: DARK_COLORS.background,
  },
  content: { gap: SPACING.small, padding: SPACING.medium },
  tab: {
    width: TAB_WIDTH,
    height: 56,
    marginTop: SPACING.screen,
    borderRadius: 4,
    backgroundColor: DARK_COLORS.warningText,
  },
});
