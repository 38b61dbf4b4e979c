import { LinkButton } from '../../components/controls/LinkButton';
import { Banner } from '../../components/feedback/Banner';
import { BACKGROUND_PAUSE_MESSAGE, type PauseReason } from '../../domain/combos/playback';
import { useIsConnected } from '../../hooks/selectors';
import { usePlayback } from '../../hooks/usePlayback';
import { useServices } from '../../hooks/useServices';
import { HelpLink } from './HelpLink';

const PAUSE_TITLES: Record<PauseReason, string> = {
  background: BACKGROUND_PAUSE_MESSAGE,
  disconnected: 'Combo paused; the connection was lost',
  interrupted: 'Combo paused',
};

/** The state and the controls of a phone-timed combo. */
export function PlaybackBanner() {
  const { comboPlayer, lighting, reportError } = useServices();
  const playback = usePlayback();
  const isConnected = useIsConnected();
  if (!playback) return null;

  const stopButton = <LinkButton icon="stop" label="Stop" onPress={comboPlayer.stopPlayback} />;
  switch (playback.status) {
    case 'playing':
      return (
        <Banner
          tone="info"
          icon="phone-portrait-outline"
          title="Playing from this phone"
          message="Keep Prowlight open."
        >
          {stopButton}
        </Banner>
      );
    case 'paused':
      return (
        <Banner tone="warning" icon="pause-circle" title={PAUSE_TITLES[playback.reason]}>
          <LinkButton
            icon="play"
            label="Resume"
            disabled={!isConnected}
            onPress={() => comboPlayer.resumePlayback().catch(reportError)}
          />
          {stopButton}
          <HelpLink articleId="combos" label="Help" />
        </Banner>
      );
    case 'stopped':
      return (
        <Banner tone="info" icon="stop-circle" title="Not playing from this phone">
          <LinkButton
            icon="play"
            label="Play again"
            disabled={!isConnected}
            onPress={() => lighting.applyItem(playback.combo).catch(reportError)}
          />
        </Banner>
      );
  }
}
