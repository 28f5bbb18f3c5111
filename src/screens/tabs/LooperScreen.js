import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSelector } from 'react-redux';

import { BANNER_HEIGHT, BannerSlot } from '../../components/BannerSlot.js';
import { Advice } from '../../components/looper/Advice.js';
import { Controls } from '../../components/looper/Controls.js';
import { LoopCard } from '../../components/looper/LoopCard.js';
import { MicrophoneCard } from '../../components/looper/MicrophoneCard.js';
import { Pedal } from '../../components/looper/Pedal.js';
import { SectionNudges } from '../../components/looper/SectionNudges.js';
import { Screen } from '../../components/Screen.js';
import { space, TOUCH_TARGET } from '../../constants/theme.js';
import { useIsCompact } from '../../hooks/useIsCompact.js';
import { useMicrophoneProblem } from '../../hooks/useMicrophoneProblem.js';
import { usePlayhead } from '../../hooks/usePlayhead.js';
import { mayShowAds } from '../../lib/ads/ads.js';
import { clamp } from '../../lib/dsp/frames.js';
import { isSounding } from '../../lib/looper/session.js';

const NARROW_BELOW = 360;
const SCROLLS_BELOW = 550;
const ROW_HEIGHT = TOUCH_TARGET + 12;

/** Only a browser's window can be too short. On a phone, a scroll view would delay the button's touches. */
function Fitted({ height, children }) {
  return height < SCROLLS_BELOW ? (
    <ScrollView contentContainerStyle={styles.shortest}>{children}</ScrollView>
  ) : (
    children
  );
}

/** Every part but the button's has a height of its own, so that nothing that comes or goes moves the button. */
export function LooperScreen() {
  const session = useSelector((state) => state.session);
  const showsAds = useSelector((state) => mayShowAds(state.consent, state.entitlement.premium));
  const { lap, place } = usePlayhead(session);
  const problem = useMicrophoneProblem();
  const { width, height } = useWindowDimensions();
  const isCompact = useIsCompact();
  // A loop that is playing can always be stopped.
  const isBlocked = problem?.isDenied && !isSounding(session);

  return (
    <Screen title={!isCompact && 'Riffwheel'}>
      <Fitted height={height}>
        <View style={[styles.top, { height: clamp(Math.round(0.33 * height), 204, 300) }]}>
          {isBlocked || (problem && session.state === 'empty') ? (
            <MicrophoneCard isCompact={isCompact} />
          ) : (
            <>
              <LoopCard session={session} place={place} isCompact={isCompact} />
              <View style={styles.underCard}>
                {session.abEnabled ? <SectionNudges session={session} /> : <Advice session={session} />}
              </View>
            </>
          )}
        </View>
        <Pedal session={session} lap={lap} isEnabled={!isBlocked} />
        <View style={styles.bottom}>
          <Controls session={session} isNarrow={width < NARROW_BELOW} />
          {showsAds && <BannerSlot />}
        </View>
      </Fitted>
    </Screen>
  );
}

const styles = StyleSheet.create({
  shortest: { height: 500 },
  top: { marginHorizontal: space.md },
  underCard: { height: ROW_HEIGHT, justifyContent: 'center' },
  bottom: { height: ROW_HEIGHT + BANNER_HEIGHT },
});
