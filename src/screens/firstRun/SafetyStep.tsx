import { Button } from '../../components/controls/Button';
import { SafetyNotice } from '../../components/feedback/SafetyNotice';
import { Card } from '../../components/layout/Card';
import { FirstRunPage, type StepProps } from './FirstRunPage';

export function SafetyStep({ header, onNext }: StepProps) {
  return (
    <FirstRunPage
      header={header}
      title="Light up your car"
      message="First, a word about safety."
      buttons={<Button label="I understand" onPress={onNext} />}
    >
      <Card>
        <SafetyNotice />
      </Card>
    </FirstRunPage>
  );
}
