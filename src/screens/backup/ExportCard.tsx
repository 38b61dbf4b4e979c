import { useState } from 'react';
import { Button } from '../../components/controls/Button';
import { Banner } from '../../components/feedback/Banner';
import { Card } from '../../components/layout/Card';
import { CardHeader } from '../../components/layout/CardHeader';
import { AppText } from '../../components/text/AppText';
import { getLocalContent } from '../../domain/backup/localContent';
import { getErrorMessage } from '../../domain/errors/appError';
import { useServices } from '../../hooks/useServices';
import { useStoreValue } from '../../hooks/useStoreValue';
import { useTask } from '../../hooks/useTask';
import { HelpLink } from '../shared/HelpLink';
import { ContentCounts } from './ContentCounts';

export function ExportCard() {
  const { backup } = useServices();
  const [error, setError] = useState<unknown>(null);
  const { isRunning, runTask } = useTask(setError);
  const content = getLocalContent({
    customEffects: useStoreValue('customEffects'),
    adjustments: useStoreValue('adjustments'),
    combos: useStoreValue('combos'),
    favorites: useStoreValue('favorites'),
    carSlots: useStoreValue('carSlots'),
    controllers: useStoreValue('controllers'),
    vehicle: useStoreValue('vehicle'),
    importedVehicles: useStoreValue('importedVehicles'),
  });

  function exportBackup() {
    setError(null);
    runTask(backup.exportBackup);
  }

  return (
    <Card>
      <CardHeader icon="archive" title="Keep a copy" />
      <AppText color="secondaryText">
        One file with everything you made, to keep safe or to take to a new phone.
      </AppText>
      <ContentCounts content={content} />
      {error !== null && (
        <Banner tone="error" title="Couldn’t export" message={getErrorMessage(error)}>
          <HelpLink articleId="backup" />
        </Banner>
      )}
      <Button
        icon="share-outline"
        label="Export backup"
        isBusy={isRunning}
        onPress={exportBackup}
      />
    </Card>
  );
}
