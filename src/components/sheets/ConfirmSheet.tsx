import type { ReactNode } from 'react';
import { Button, type ButtonProps } from '../controls/Button';
import { ButtonRow } from '../controls/ButtonRow';
import { AppText } from '../text/AppText';
import { Sheet } from './Sheet';

interface ConfirmSheetProps {
  title: string;
  message?: string;
  /** Its `onPress` has to close the sheet too. */
  confirm: ButtonProps;
  cancelLabel?: string;
  onClose: () => void;
  children?: ReactNode;
}

export function ConfirmSheet({
  title,
  message,
  confirm,
  cancelLabel = 'Cancel',
  onClose,
  children,
}: ConfirmSheetProps) {
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button label={cancelLabel} variant="secondary" onPress={onClose} />
          <Button {...confirm} />
        </ButtonRow>
      }
    >
      {message !== undefined && <AppText color="secondaryText">{message}</AppText>}
      {children}
    </Sheet>
  );
}
