import { useState } from 'react';
import { View } from 'react-native';
import { Chip } from '../../components/controls/Chip';
import { Card } from '../../components/layout/Card';
import { CardHeader } from '../../components/layout/CardHeader';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { countRecords, type BackupContent } from '../../domain/backup/backupContent';
import type { ConflictResolution, ImportPlan } from '../../domain/backup/importPlan';
import { useServices } from '../../hooks/useServices';
import { useTask } from '../../hooks/useTask';
import { layoutStyles } from '../../theme/layoutStyles';
import { ContentRows } from './ContentRows';
import { ImportWarnings } from './ImportWarnings';

const RESOLUTION_OPTIONS: { value: ConflictResolution; label: string }[] = [
  { value: 'keep', label: 'Keep mine' },
  { value: 'replace', label: 'Replace mine' },
];

interface ImportReviewSheetProps {
  plan: ImportPlan;
  onImport: (changes: BackupContent) => void;
  onError: (error: unknown) => void;
  onClose: () => void;
}

export function ImportReviewSheet({ plan, onImport, onError, onClose }: ImportReviewSheetProps) {
  const { backup } = useServices();
  const { isRunning, runTask } = useTask(onError);
  const [resolution, setResolution] = useState<ConflictResolution>('keep');
  const hasAdditions = countRecords(plan.additions) > 0;

  return (
    <ConfirmSheet
      title="Import this file?"
      confirm={{
        label: 'Import',
        variant: resolution === 'replace' ? 'danger' : 'primary',
        disabled: !hasAdditions && resolution === 'keep',
        isBusy: isRunning,
        onPress: () => runTask(() => backup.importBackup(plan, resolution).then(onImport)),
      }}
      onClose={onClose}
    >
      <ImportWarnings plan={plan} />
      {countRecords(plan.conflicts) > 0 && (
        <Card>
          <CardHeader icon="swap-horizontal" title="Different from yours" />
          <ContentRows content={plan.conflicts} items={plan.items} />
          <View role="radiogroup" aria-label="What to keep" style={layoutStyles.wrappingRow}>
            {RESOLUTION_OPTIONS.map(({ value, label }) => (
              <Chip
                key={value}
                role="radio"
                label={label}
                isSelected={value === resolution}
                onPress={() => setResolution(value)}
              />
            ))}
          </View>
        </Card>
      )}
      {hasAdditions && (
        <Card>
          <CardHeader icon="add-circle" title="Will be added" />
          <ContentRows content={plan.additions} items={plan.items} maxLabelCount={6} />
        </Card>
      )}
    </ConfirmSheet>
  );
}
