import { Banner } from '../../components/feedback/Banner';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import type { Controller } from '../../domain/controller/controller';
import { useServices } from '../../hooks/useServices';
import { useTask } from '../../hooks/useTask';

interface ForgetSheetProps {
  controller: Controller;
  onClose: () => void;
}

export function ForgetSheet({ controller: { id, name, bound }, onClose }: ForgetSheetProps) {
  const { connection } = useServices();
  const { isRunning, runTask } = useTask();
  const forgetController = () => runTask(() => connection.forgetController(id).then(onClose));
  return (
    <ConfirmSheet
      title={`Forget ${name}?`}
      message="Its setup is removed from this phone; your favorites and combos stay. The controller keeps its lights, boot sequence and pairing code."
      confirm={{ label: 'Forget', variant: 'danger', isBusy: isRunning, onPress: forgetController }}
      onClose={onClose}
    >
      {bound && (
        <Banner
          tone="warning"
          title="It’s your bound controller"
          message="Widgets, voice shortcuts and the car display will stop working until you bind another."
        />
      )}
    </ConfirmSheet>
  );
}
