import { Card } from '../../components/layout/Card';
import { ListRow } from '../../components/lists/ListRow';
import { RowList } from '../../components/lists/RowList';
import { IconTile } from '../../components/text/IconTile';
import type { Controller } from '../../domain/controller/controller';
import { formatCodeStatus } from '../../domain/controller/pairingCode';

export function CodeStatusCard({ controller }: { controller: Controller }) {
  const { name, hasPairingCode } = controller;
  return (
    <Card>
      <RowList>
        <ListRow
          title={formatCodeStatus(hasPairingCode)}
          subtitle={
            hasPairingCode
              ? `A new phone must enter it once to use ${name}.`
              : `Any phone nearby can use ${name}. A six-digit code prevents that.`
          }
          leading={
            hasPairingCode ? (
              <IconTile name="lock-closed" size={44} color="onFill" fill="powerOn" isRound />
            ) : (
              <IconTile name="lock-open-outline" size={44} isRound />
            )
          }
        />
      </RowList>
    </Card>
  );
}
