import { IconButton } from '../../components/controls/IconButton';
import { Card } from '../../components/layout/Card';
import { CardHeader } from '../../components/layout/CardHeader';
import { ListRow } from '../../components/lists/ListRow';
import { RowList } from '../../components/lists/RowList';
import { AppText } from '../../components/text/AppText';
import type { Controller } from '../../domain/controller/controller';
import { useStoreValue } from '../../hooks/useStoreValue';
import { useAppNavigation } from '../routes';
import { useConnectController } from './useConnectController';

interface OtherControllersCardProps {
  onForget: (controller: Controller) => void;
}

function ControllerRow({
  controller,
  onForget,
}: OtherControllersCardProps & { controller: Controller }) {
  const connectController = useConnectController();
  const { name, vehicle, bound } = controller;
  const subtitle = bound ? `${vehicle.model} · Bound` : vehicle.model;
  return (
    <ListRow
      icon="car-sport-outline"
      title={name}
      subtitle={subtitle}
      aria-label={`Switch to ${name}, ${subtitle}`}
      trailing={
        <AppText variant="label" color="accentText">
          Switch
        </AppText>
      }
      actions={
        <IconButton
          icon="trash-outline"
          size={20}
          color="secondaryText"
          label={`Forget ${name}`}
          onPress={() => onForget(controller)}
        />
      }
      onPress={() => connectController(controller)}
    />
  );
}

export function OtherControllersCard({ onForget }: OtherControllersCardProps) {
  const navigation = useAppNavigation();
  const currentController = useStoreValue('controller');
  const controllers = useStoreValue('controllers').filter(({ id }) => id !== currentController?.id);
  if (!currentController && controllers.length === 0) return null;
  return (
    <Card>
      {controllers.length > 0 && <CardHeader title="Your other controllers" />}
      <RowList>
        {controllers.map((controller) => (
          <ControllerRow key={controller.id} controller={controller} onForget={onForget} />
        ))}
        {currentController && (
          <ListRow
            icon="add"
            title="Add another controller"
            subtitle="For another car or light kit"
            onPress={() => navigation.navigate('AddController')}
          />
        )}
      </RowList>
    </Card>
  );
}
