import { use, useState } from 'react';
import { useBackHandler } from '../../components/layout/useBackHandler';
import { VisibilityContext } from '../../components/layout/VisibilityContext';
import { useHasOpenSheet } from '../../components/sheets/SheetStack';
import { useServices } from '../../hooks/useServices';
import { ConnectStep } from './ConnectStep';
import { FirstRunHeader } from './FirstRunHeader';
import { SafetyStep } from './SafetyStep';
import { VehicleStep } from './VehicleStep';

const STEPS = [SafetyStep, VehicleStep, ConnectStep];

export function FirstRunScreen() {
  const { settings } = useServices();
  const [stepIndex, setStepIndex] = useState(0);
  const isVisible = use(VisibilityContext);
  const hasOpenSheet = useHasOpenSheet();
  const Step = STEPS[stepIndex] ?? SafetyStep;
  const showPreviousStep = () => setStepIndex(stepIndex - 1);

  function showNextStep() {
    if (stepIndex < STEPS.length - 1) setStepIndex(stepIndex + 1);
    else settings.updateSettings({ hasCompletedFirstRun: true });
  }

  useBackHandler(stepIndex > 0 && isVisible && !hasOpenSheet, showPreviousStep);

  return (
    <Step
      header={
        <FirstRunHeader stepIndex={stepIndex} stepCount={STEPS.length} onBack={showPreviousStep} />
      }
      onNext={showNextStep}
    />
  );
}
