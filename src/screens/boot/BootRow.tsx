import { ListRow } from '../../components/lists/ListRow';
import { formatBootSlotUsage, getSlotSegments } from '../../domain/boot/bootSelection';
import type { Controller } from '../../domain/controller/controller';
import { useAppNavigation } from '../routes';
import { BOOT_STATUSES } from './BootStatusBanner';
import { isUnset, useBootSetup, type BootSetup } from './useBootSetup';

function formatSummary(setup: BootSetup): string {
  const { controller, selection, status } = setup;
  const { animation, postBoot } = selection;
  if (!controller.capabilities.bootSequence) return 'Not supported by this firmware';
  if (isUnset(setup)) return 'Not set';
  if (status !== 'written' || !animation) return BOOT_STATUSES[status].title;
  const slotCount = getSlotSegments(selection, controller.vehicle).length;
  const slotUsage = formatBootSlotUsage(slotCount, controller.capabilities.maxBootSlots);
  return `${animation.name}, then ${postBoot?.name ?? 'last used'} · ${slotUsage}`;
}

export function BootRow({ controller }: { controller: Controller }) {
  const navigation = useAppNavigation();
  const setup = useBootSetup(controller);
  const needsWrite = setup.status === 'outdated' || setup.status === 'failed';
  return (
    <ListRow
      icon="sparkles-outline"
      title="Boot sequence"
      subtitle={formatSummary(setup)}
      subtitleColor={needsWrite ? 'warningText' : 'secondaryText'}
      onPress={() => navigation.navigate('Boot')}
    />
  );
}
