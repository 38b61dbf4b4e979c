import type { ReactNode } from 'react';
import type { ButtonProps } from '../../components/controls/Button';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { isValidPairingCode } from '../../domain/controller/pairingCode';
import { HelpLink } from '../shared/HelpLink';
import { CodeField } from './CodeField';
import { useCodeSubmission } from './useCodeSubmission';

interface CodeSheetProps {
  title: string;
  message: string;
  fieldLabel: string;
  confirm: Pick<ButtonProps, 'label' | 'variant' | 'disabled'>;
  /** Called when the field has all of its digits. */
  onComplete?: () => void;
  /** A rejection is shown in the sheet. */
  onSubmit: (code: string) => Promise<unknown>;
  onClose: () => void;
  /** Further fields. */
  children?: ReactNode;
}

/** Asks for the controller's current pairing code. */
export function CodeSheet({
  fieldLabel,
  confirm,
  onComplete,
  onSubmit,
  children,
  ...sheetProps
}: CodeSheetProps) {
  const { field, canSubmit, isSubmitting, submitCode, lockoutBanner } = useCodeSubmission();

  function changeCode(code: string) {
    field.onChange(code);
    if (isValidPairingCode(code)) onComplete?.();
  }

  return (
    <ConfirmSheet
      {...sheetProps}
      confirm={{
        ...confirm,
        disabled: confirm.disabled || !canSubmit,
        isBusy: isSubmitting,
        onPress: () => submitCode(onSubmit),
      }}
    >
      {lockoutBanner}
      <CodeField {...field} label={fieldLabel} autoFocus onChange={changeCode} />
      {children}
      <HelpLink articleId="forgotten-code" label="Forgot the code?" onOpen={sheetProps.onClose} />
    </ConfirmSheet>
  );
}
