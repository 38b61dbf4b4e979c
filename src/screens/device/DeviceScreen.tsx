import { useState } from 'react';
import { Button } from '../../components/controls/Button';
import { ButtonRow } from '../../components/controls/ButtonRow';
import { Screen } from '../../components/layout/Screen';
import { NameSheet } from '../../components/sheets/NameSheet';
import type { Controller } from '../../domain/controller/controller';
import { useIsConnected } from '../../hooks/selectors';
import { useServices } from '../../hooks/useServices';
import { useStoreValue } from '../../hooks/useStoreValue';
import { ControllerCard } from './current/ControllerCard';
import { SetupCards } from './current/SetupCards';
import { ForgetSheet } from './ForgetSheet';
import { OtherControllersCard } from './OtherControllersCard';
import { ScanCard } from './ScanCard';

interface DeviceSheet {
  kind: 'rename' | 'forget';
  controller: Controller;
}

export function DeviceScreen() {
  const { connection, reportError } = useServices();
  const controller = useStoreValue('controller');
  const isConnected = useIsConnected();
  const [sheet, setSheet] = useState<DeviceSheet | null>(null);
  const closeSheet = () => setSheet(null);
  const confirmForget = (target: Controller) => setSheet({ kind: 'forget', controller: target });
  const disconnectController = () => connection.disconnectController().catch(reportError);

  return (
    <>
      {/* The key returns to the top on a switch, where the progress is shown. */}
      <Screen key={controller?.id} title="Device">
        {controller ? (
          <>
            <ControllerCard
              controller={controller}
              onRename={() => setSheet({ kind: 'rename', controller })}
            />
            <SetupCards controller={controller} />
          </>
        ) : (
          <ScanCard />
        )}
        <OtherControllersCard onForget={confirmForget} />
        {controller && (
          <ButtonRow>
            {isConnected && (
              <Button variant="secondary" label="Disconnect" onPress={disconnectController} />
            )}
            <Button
              variant="secondaryDanger"
              label="Forget"
              onPress={() => confirmForget(controller)}
            />
          </ButtonRow>
        )}
      </Screen>
      {sheet?.kind === 'rename' && (
        <NameSheet
          title="Rename controller"
          message="The name changes on this phone only."
          initialName={sheet.controller.name}
          onSave={(name) => connection.renameController(sheet.controller.id, name)}
          onClose={closeSheet}
        />
      )}
      {sheet?.kind === 'forget' && (
        <ForgetSheet controller={sheet.controller} onClose={closeSheet} />
      )}
    </>
  );
}
