import { getItem } from './services';

export function selectBootSequence(harness, animationId = 'e_welcome', postBootId = 'e_aurora') {
  const { id } = harness.stores.controller.getState();
  harness.services.boot.selectAnimation(id, getItem(harness, animationId));
  harness.services.boot.selectPostBoot(id, postBootId && getItem(harness, postBootId));
}

export async function writeBootSequence(harness, animationId, postBootId) {
  selectBootSequence(harness, animationId, postBootId);
  await harness.services.boot.writeSequence();
}
