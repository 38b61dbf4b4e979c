import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { isValidPairingCode } from '../../domain/controller/pairingCode';
import { CodeField } from './CodeField';
import { CodeSheet } from './CodeSheet';

interface ChangeCodeSheetProps {
  controllerName: string;
  onSubmit: (newCode: string, currentCode: string) => Promise<void>;
  onClose: () => void;
}

export function ChangeCodeSheet({ controllerName, onSubmit, onClose }: ChangeCodeSheetProps) {
  const [newCode, setNewCode] = useState('');
  const newCodeInput = useRef<TextInput>(null);
  return (
    <CodeSheet
      title="Change code"
      message={`Other phones will need the new code to use ${controllerName}.`}
      fieldLabel="Current code"
      confirm={{ label: 'Save', disabled: !isValidPairingCode(newCode) }}
      onComplete={() => newCodeInput.current?.focus()}
      onSubmit={(currentCode) => onSubmit(newCode, currentCode)}
      onClose={onClose}
    >
      <CodeField ref={newCodeInput} label="New code" code={newCode} onChange={setNewCode} />
    </CodeSheet>
  );
}
