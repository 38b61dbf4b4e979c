import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { Sheet } from '../../components/sheets/Sheet';
import { AppText } from '../../components/text/AppText';
import { countRecords, type BackupContent } from '../../domain/backup/backupContent';
import type { ImportPlan } from '../../domain/backup/importPlan';
import { getErrorMessage, hasErrorCode } from '../../domain/errors/appError';
import { formatCount } from '../../domain/text';
import { useServices } from '../../hooks/useServices';
import { HelpLink } from '../shared/HelpLink';
import { VehiclePickerSheet } from '../vehicle/VehiclePickerSheet';
import { ImportReviewSheet } from './ImportReviewSheet';
import { ImportWarnings } from './ImportWarnings';

export type ImportStep =
  | { name: 'review'; plan: ImportPlan }
  | { name: 'failed'; error: unknown }
  | { name: 'vehicleOffer'; summary: string }
  | { name: 'vehiclePicker' };

interface ImportSheetsProps {
  step: ImportStep;
  /** Null ends the import. */
  onChangeStep: (step: ImportStep | null) => void;
  onChooseFile: () => void;
}

function NoChangesSheet({ plan, onClose }: { plan: ImportPlan; onClose: () => void }) {
  return (
    <Sheet title="Nothing new" footer={<Button label="Done" onPress={onClose} />} onClose={onClose}>
      <AppText color="secondaryText">This file has nothing to add to this phone.</AppText>
      <ImportWarnings plan={plan} />
    </Sheet>
  );
}

export function ImportSheets({ step, onChangeStep, onChooseFile }: ImportSheetsProps) {
  const { notifier } = useServices();
  const closeSheet = () => onChangeStep(null);

  function showResult(changes: BackupContent) {
    const summary = `${formatCount(countRecords(changes), 'item')} imported`;
    if (changes.vehicles.length > 0) return onChangeStep({ name: 'vehicleOffer', summary });
    notifier.showNotice({ kind: 'success', message: summary });
    closeSheet();
  }

  switch (step.name) {
    case 'review':
      return countRecords(step.plan.additions) + countRecords(step.plan.conflicts) === 0 ? (
        <NoChangesSheet plan={step.plan} onClose={closeSheet} />
      ) : (
        <ImportReviewSheet
          plan={step.plan}
          onImport={showResult}
          onError={(error) => onChangeStep({ name: 'failed', error })}
          onClose={closeSheet}
        />
      );
    case 'failed':
      return (
        <Sheet title="Couldn’t import" onClose={closeSheet}>
          <EmptyState
            tone="error"
            icon="document-outline"
            title={
              hasErrorCode(step.error, 'import_rollback_failed')
                ? 'The import is incomplete'
                : 'Nothing was changed'
            }
            message={getErrorMessage(step.error)}
            action={{ label: 'Choose a file', onPress: onChooseFile }}
          >
            <HelpLink articleId="backup" onOpen={closeSheet} />
          </EmptyState>
        </Sheet>
      );
    case 'vehicleOffer':
      return (
        <ConfirmSheet
          title={step.summary}
          message="Your vehicles are now at the top of the vehicle picker. Choose one to use its zones and LED counts."
          cancelLabel="Later"
          confirm={{
            label: 'Choose now',
            onPress: () => onChangeStep({ name: 'vehiclePicker' }),
          }}
          onClose={closeSheet}
        />
      );
    case 'vehiclePicker':
      return <VehiclePickerSheet onClose={closeSheet} />;
  }
}
