import { useState } from 'react';
import { getErrorMessage } from '../../domain/errors/appError';
import { getNameError } from '../../domain/text';
import { FieldError } from '../controls/FieldError';
import { NameField } from '../controls/NameField';
import { ConfirmSheet } from './ConfirmSheet';

interface NameSheetProps {
  title: string;
  message?: string;
  initialName: string;
  /** The sheet closes when this resolves, and keeps the name on screen when it rejects. */
  onSave: (name: string) => Promise<void>;
  onClose: () => void;
}

export function NameSheet({ initialName, onSave, ...sheetProps }: NameSheetProps) {
  const [name, setName] = useState(initialName);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const [isSaving, setIsSaving] = useState(false);
  const [saveError, setSaveError] = useState<string | null>(null);

  function submitName() {
    setWasSubmitted(true);
    if (isSaving || getNameError(name)) return;
    setIsSaving(true);
    onSave(name).then(sheetProps.onClose, (error: unknown) => {
      setIsSaving(false);
      setSaveError(getErrorMessage(error));
    });
  }

  return (
    <ConfirmSheet
      {...sheetProps}
      confirm={{ label: 'Save', isBusy: isSaving, onPress: submitName }}
    >
      <NameField
        value={name}
        wasSubmitted={wasSubmitted}
        onChangeText={setName}
        onSubmitEditing={submitName}
        autoFocus
        selectTextOnFocus
      />
      <FieldError message={saveError} />
    </ConfirmSheet>
  );
}
