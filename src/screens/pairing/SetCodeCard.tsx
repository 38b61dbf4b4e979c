import { Button } from '../../components/controls/Button';
import { Card } from '../../components/layout/Card';
import { CodeField } from './CodeField';
import { useCodeSubmission } from './useCodeSubmission';

export function SetCodeCard({ onSubmit }: { onSubmit: (code: string) => Promise<void> }) {
  const { field, canSubmit, isSubmitting, submitCode, lockoutBanner } = useCodeSubmission();
  return (
    <Card>
      {lockoutBanner}
      <CodeField {...field} label="New code" />
      <Button
        label="Save"
        disabled={!canSubmit}
        isBusy={isSubmitting}
        onPress={() => submitCode(onSubmit)}
      />
    </Card>
  );
}
