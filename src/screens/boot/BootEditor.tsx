import { useState } from 'react';
import { Card } from '../../components/layout/Card';
import { Screen } from '../../components/layout/Screen';
import type { Controller } from '../../domain/controller/controller';
import { useServices } from '../../hooks/useServices';
import { BootFooter } from './BootFooter';
import { BootPreview } from './BootPreview';
import { BootSheets, type BootSheetName } from './BootSheets';
import { BootStatusBanner } from './BootStatusBanner';
import { BootStepsCard } from './BootStepsCard';
import { SlotMeter } from './SlotMeter';
import { isUnset, useBootSetup } from './useBootSetup';

/** The selection can be edited while disconnected. Only Write and Remove need the controller. */
export function BootEditor({ controller }: { controller: Controller }) {
  const { boot, reportError } = useServices();
  const setup = useBootSetup(controller);
  const { selection, status } = setup;
  const [sheet, setSheet] = useState<BootSheetName | null>(null);

  return (
    <>
      <Screen title="Boot sequence" footer={<BootFooter setup={setup} onOpenSheet={setSheet} />}>
        {!isUnset(setup) && <BootStatusBanner status={status} />}
        <Card>
          {/* The key restarts the preview with each new selection. */}
          <BootPreview
            key={`${selection.animation?.id} ${selection.postBoot?.id}`}
            {...selection}
          />
          <SlotMeter setup={setup} />
        </Card>
        <BootStepsCard setup={setup} onOpenSheet={setSheet} />
      </Screen>
      {sheet && (
        <BootSheets
          sheet={sheet}
          setup={setup}
          onWrite={() => boot.writeSequence().catch(reportError)}
          onClose={() => setSheet(null)}
        />
      )}
    </>
  );
}
