import { Button } from '../../components/controls/Button';
import { playHaptic } from '../../components/feedback/playHaptic';
import { Card } from '../../components/layout/Card';
import { ListRow } from '../../components/lists/ListRow';
import { RowList } from '../../components/lists/RowList';
import { Icon } from '../../components/text/Icon';
import { useServices } from '../../hooks/useServices';
import { useStoreSelector } from '../../hooks/useStoreValue';
import { useTask } from '../../hooks/useTask';
import { FirstRunPage, type StepProps } from './FirstRunPage';
import { useFirstEffect } from './useFirstEffect';
import { ZonesRow } from './ZonesRow';

export function ConnectedPage({ header, onNext }: StepProps) {
  const { lighting } = useServices();
  const { isRunning, runTask } = useTask();
  const controllerName = useStoreSelector('controller', (controller) => controller?.name);
  const item = useFirstEffect();

  return (
    <FirstRunPage
      header={header}
      title="You’re all set"
      message="Your lights are ready to use."
      isContentOptional
      buttons={
        <>
          {item && (
            <Button
              icon="sparkles"
              label="Light up my car"
              isBusy={isRunning}
              onPress={() => {
                playHaptic();
                runTask(() => lighting.applyItem(item).then(onNext));
              }}
            />
          )}
          <Button label="Go to Home" variant={item ? 'secondary' : 'primary'} onPress={onNext} />
        </>
      }
    >
      <Card>
        <RowList>
          <ListRow
            icon="bluetooth"
            title={`Connected to ${controllerName}`}
            subtitle="Reconnects when you open the app"
            trailing={<Icon name="checkmark-circle" size={24} color="successText" />}
          />
          <ZonesRow />
        </RowList>
      </Card>
    </FirstRunPage>
  );
}
