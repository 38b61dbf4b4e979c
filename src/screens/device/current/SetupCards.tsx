import { Card } from '../../../components/layout/Card';
import { ListRow } from '../../../components/lists/ListRow';
import { RowList } from '../../../components/lists/RowList';
import { SwitchRow } from '../../../components/lists/SwitchRow';
import type { Controller } from '../../../domain/controller/controller';
import { formatCodeStatus } from '../../../domain/controller/pairingCode';
import { useServices } from '../../../hooks/useServices';
import { BootRow } from '../../boot/BootRow';
import { FirmwareRow } from '../../firmware/FirmwareRow';
import { useAppNavigation } from '../../routes';

export function SetupCards({ controller }: { controller: Controller }) {
  const { connection } = useServices();
  const navigation = useAppNavigation();
  return (
    <>
      <Card>
        <RowList>
          <BootRow controller={controller} />
          <ListRow
            icon="keypad-outline"
            title="Pairing code"
            subtitle={formatCodeStatus(controller.hasPairingCode)}
            onPress={() => navigation.navigate('PairingCode')}
          />
          <FirmwareRow />
        </RowList>
      </Card>
      <Card>
        <RowList>
          <SwitchRow
            icon="apps-outline"
            title="Bind for widgets/car display"
            subtitle="Voice shortcuts use it too"
            value={controller.bound}
            onChange={(isBound) => connection.bindController(isBound ? controller.id : null)}
          />
        </RowList>
      </Card>
    </>
  );
}
