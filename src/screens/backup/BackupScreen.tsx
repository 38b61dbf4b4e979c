import { useState } from 'react';
import { Button } from '../../components/controls/Button';
import { Card } from '../../components/layout/Card';
import { CardHeader } from '../../components/layout/CardHeader';
import { Screen } from '../../components/layout/Screen';
import { AppText } from '../../components/text/AppText';
import { useServices } from '../../hooks/useServices';
import { useTask } from '../../hooks/useTask';
import { ExportCard } from './ExportCard';
import { ImportSheets, type ImportStep } from './ImportSheets';

export function BackupScreen() {
  const { backup } = useServices();
  const [step, setStep] = useState<ImportStep | null>(null);
  const { isRunning, runTask } = useTask((error) => setStep({ name: 'failed', error }));

  function chooseFile() {
    setStep(null);
    runTask(async () => {
      const plan = await backup.prepareImport();
      if (plan) setStep({ name: 'review', plan });
    });
  }

  return (
    <>
      <Screen title="Backup">
        <ExportCard />
        <Card>
          <CardHeader icon="download" title="Restore or add" />
          <AppText color="secondaryText">
            Open a backup, or a combo that someone shared. You see what it adds before anything
            changes.
          </AppText>
          <Button
            icon="folder-open-outline"
            label="Import a file"
            variant="secondary"
            isBusy={isRunning}
            onPress={chooseFile}
          />
        </Card>
        <AppText variant="caption" color="secondaryText" isCentered>
          Pairing codes and boot sequences stay on the controller. On a new phone, connect to it
          again.
        </AppText>
      </Screen>
      {step && <ImportSheets step={step} onChangeStep={setStep} onChooseFile={chooseFile} />}
    </>
  );
}
