import { Banner } from '../../components/feedback/Banner';
import { CardHeader } from '../../components/layout/CardHeader';
import { AppText } from '../../components/text/AppText';
import { Badge } from '../../components/text/Badge';
import { getLedLimitReason } from '../../domain/library/eligibility';
import { formatCount } from '../../domain/text';
import { getTotalLedCount } from '../../domain/vehicle/ledRange';
import { useInstallation } from '../../hooks/selectors';
import { HelpLink } from '../shared/HelpLink';

export function WiringHeader() {
  const installation = useInstallation();
  const limitReason = getLedLimitReason(installation);
  const ledCount = getTotalLedCount(installation.vehicle);
  const maxLedCount = installation.controller?.capabilities.maxLedCount;

  return (
    <>
      <CardHeader title="Wiring order">
        <Badge
          label={maxLedCount ? `${ledCount} of ${maxLedCount} LEDs` : formatCount(ledCount, 'LED')}
          color={limitReason ? 'warningText' : 'secondaryText'}
        />
      </CardHeader>
      {limitReason ? (
        <Banner tone="warning" title={limitReason} message="Lower an LED count or remove a zone.">
          <HelpLink articleId="counting-leds" />
        </Banner>
      ) : (
        <AppText variant="caption" color="secondaryText">
          Zone 1 plugs into the controller. The starting LED counts are estimates, so check them
          against your kit.
        </AppText>
      )}
    </>
  );
}
