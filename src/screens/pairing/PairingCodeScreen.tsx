import { useState } from 'react';
import { Banner } from '../../components/feedback/Banner';
import { Card } from '../../components/layout/Card';
import { Screen } from '../../components/layout/Screen';
import { ListRow } from '../../components/lists/ListRow';
import { RowList } from '../../components/lists/RowList';
import { useIsConnected } from '../../hooks/selectors';
import { useStoreValue } from '../../hooks/useStoreValue';
import { ConnectPrompt } from '../shared/ConnectPrompt';
import { HelpLink } from '../shared/HelpLink';
import { ChangeCodeSheet } from './ChangeCodeSheet';
import { CodeSheet } from './CodeSheet';
import { CodeStatusCard } from './CodeStatusCard';
import { SetCodeCard } from './SetCodeCard';
import { useCodeChanges } from './useCodeChanges';

export function PairingCodeScreen() {
  const controller = useStoreValue('controller');
  const isConnected = useIsConnected();
  const [sheet, setSheet] = useState<'change' | 'delete' | null>(null);
  const closeSheet = () => setSheet(null);
  const { unconfirmedMessage, setCode, changeCode, deleteCode } = useCodeChanges(closeSheet);

  return (
    <>
      <Screen title="Pairing code">
        {unconfirmedMessage !== null && (
          <Banner tone="warning" title="The controller didn’t confirm" message={unconfirmedMessage}>
            <HelpLink articleId="forgotten-code" />
          </Banner>
        )}
        {controller && isConnected ? (
          <>
            <CodeStatusCard controller={controller} />
            {controller.hasPairingCode ? (
              <Card>
                <RowList>
                  <ListRow
                    icon="keypad-outline"
                    title="Change code"
                    onPress={() => setSheet('change')}
                  />
                  <ListRow
                    icon="trash-outline"
                    title="Delete code"
                    titleColor="dangerText"
                    onPress={() => setSheet('delete')}
                  />
                </RowList>
              </Card>
            ) : (
              <SetCodeCard onSubmit={setCode} />
            )}
            <Banner
              tone="info"
              title="Prowlight doesn’t keep your code"
              message="If you forget it, the controller needs a hardware reset."
            />
          </>
        ) : (
          <ConnectPrompt message="The pairing code is kept on the controller. Connect to manage it." />
        )}
      </Screen>
      {controller && sheet === 'change' && (
        <ChangeCodeSheet
          controllerName={controller.name}
          onSubmit={changeCode}
          onClose={closeSheet}
        />
      )}
      {controller && sheet === 'delete' && (
        <CodeSheet
          title="Delete the code?"
          message={`Any phone nearby will be able to use ${controller.name}.`}
          fieldLabel="Current code"
          confirm={{ label: 'Delete', variant: 'danger' }}
          onSubmit={deleteCode}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
