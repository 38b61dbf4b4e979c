import { useState, useSyncExternalStore } from 'react';
import { View } from 'react-native';
import { Button } from '../../src/components/controls/Button';
import { AppText } from '../../src/components/text/AppText';
import { formatActionId } from '../../src/domain/lightActions/actionId';
import {
  CONTROL_ACTION_KINDS,
  LIGHT_ACTION_SOURCES,
  type LightAction,
  type LightActionSource,
} from '../../src/domain/lightActions/lightAction';
import { CAR_SLOT_COUNT } from '../../src/domain/limits';
import { layoutStyles } from '../../src/theme/layoutStyles';
import type { StandIns } from '../standIns/createStandIns';
import { OptionChips } from './OptionChips';

const WIDGET_FAVORITE_COUNT = 4;

function createNumberedActions(kind: 'favorite' | 'slot', length: number): LightAction[] {
  return Array.from({ length }, (_, index) => ({ kind, index }));
}

const ACTIONS: LightAction[] = [
  ...CONTROL_ACTION_KINDS.map((kind) => ({ kind })),
  ...createNumberedActions('favorite', WIDGET_FAVORITE_COUNT),
  ...createNumberedActions('slot', CAR_SLOT_COUNT),
];

export function LightActionSection({ standIns: { lightActionHost } }: { standIns: StandIns }) {
  const [source, setSource] = useState<LightActionSource>('homeScreen');
  const [resultText, setResultText] = useState('none');
  const snapshot = useSyncExternalStore(lightActionHost.onPublish, () =>
    lightActionHost.snapshots.at(-1),
  );

  async function requestAction(action: LightAction) {
    setResultText('pending');
    const { status, message } = await lightActionHost.requestAction(action, { source });
    setResultText(`${status}, ${message}`);
  }

  return (
    <>
      <OptionChips
        label="Source"
        options={LIGHT_ACTION_SOURCES}
        selectedOption={source}
        onSelect={setSource}
      />
      <AppText variant="caption">Result: {resultText}</AppText>
      {source !== 'shortcut' && (
        <AppText variant="caption">
          Widget: {snapshot?.errors[source] ?? snapshot?.statusText}
        </AppText>
      )}
      <View style={layoutStyles.wrappingRow}>
        {ACTIONS.map((action) => (
          <Button
            key={formatActionId(action)}
            variant="pill"
            label={formatActionId(action)}
            onPress={() => requestAction(action)}
          />
        ))}
      </View>
    </>
  );
}
