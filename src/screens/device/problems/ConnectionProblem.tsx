import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../../components/feedback/EmptyState';
import type { IconName } from '../../../components/text/Icon';
import type { ControllerIdentity } from '../../../domain/controller/controller';
import { getErrorMessage, type AppError } from '../../../domain/errors/appError';
import { layoutStyles } from '../../../theme/layoutStyles';
import { SPACING } from '../../../theme/tokens';
import { HelpLink } from '../../shared/HelpLink';
import { useConnectController } from '../useConnectController';

interface Problem {
  icon: IconName;
  title: string;
  message: string;
}

function describeError(error: AppError, name: string): Problem {
  switch (error.code) {
    case 'incompatible':
      return {
        icon: 'hardware-chip-outline',
        title: 'Incompatible controller',
        message: `${name} doesn’t work with Prowlight.`,
      };
    case 'app_outdated':
      return {
        icon: 'arrow-up-circle-outline',
        title: 'Update Prowlight',
        message: `${name} is newer than this app. Install the latest version to use it.`,
      };
    case 'stale_bond':
      return {
        icon: 'unlink-outline',
        title: 'This controller was reset',
        message: `Remove ${name} in your phone’s Bluetooth settings, then connect again.`,
      };
    case 'unreachable':
    case 'link_lost':
      return {
        icon: 'car-outline',
        title: 'Controller not reachable',
        message: `Check that ${name} has power, and move closer to the car.`,
      };
    case 'ack_timeout':
      return {
        icon: 'time-outline',
        title: 'Controller not responding',
        message: `If ${name} still doesn’t answer, switch its power off and on.`,
      };
    default:
      return {
        icon: 'alert-circle-outline',
        title: `Couldn’t connect to ${name}`,
        message: getErrorMessage(error),
      };
  }
}

interface ConnectionProblemProps {
  target: ControllerIdentity;
  error: AppError;
  /** A further link, shown beside the one to Help. */
  children?: ReactNode;
}

export function ConnectionProblem({ target, error, children }: ConnectionProblemProps) {
  const connectController = useConnectController();
  return (
    <EmptyState
      {...describeError(error, target.name)}
      tone="error"
      action={{ label: 'Try again', onPress: () => connectController(target) }}
    >
      <View style={[layoutStyles.wrappingRow, styles.links]}>
        {children}
        <HelpLink articleId="cannot-connect" />
      </View>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  links: { justifyContent: 'center', columnGap: SPACING.large, rowGap: 0 },
});
