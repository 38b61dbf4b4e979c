import { LinkButton } from '../../components/controls/LinkButton';
import { Banner } from '../../components/feedback/Banner';
import { findBoundController } from '../../domain/controller/controller';
import { useServices } from '../../hooks/useServices';
import { useStoreSelector, useStoreValue } from '../../hooks/useStoreValue';
import { useAppNavigation } from '../routes';
import { HelpLink } from '../shared/HelpLink';

export function BindingBanner() {
  const { connection } = useServices();
  const navigation = useAppNavigation();
  const controller = useStoreValue('controller');
  const boundController = useStoreSelector('controllers', findBoundController);

  if (boundController) return <Banner tone="success" title={`Bound to ${boundController.name}`} />;
  return (
    <Banner
      tone="warning"
      title="No controller bound"
      message="Shortcuts and widgets always use the controller that you bind."
    >
      {controller ? (
        <LinkButton
          label={`Bind ${controller.name}`}
          onPress={() => connection.bindController(controller.id)}
        />
      ) : (
        <LinkButton label="Connect controller" onPress={() => navigation.navigate('Device')} />
      )}
      <HelpLink articleId="voice-and-widgets" />
    </Banner>
  );
}
