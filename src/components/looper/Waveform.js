import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { fill, palette, stateColours } from '../../constants/theme.js';
import { useServices } from '../../contexts/services.js';
import { useText } from '../../contexts/text.js';
import { usePolled } from '../../hooks/usePolled.js';
import { msToFrames } from '../../lib/dsp/frames.js';
import { barHeights, combinePeaks } from '../../lib/dsp/peaks.js';
import { recordingSpanMs } from '../../lib/looper/session.js';
import { Bars } from './Bars';
import { BEAT_LABELS_HEIGHT, BeatGrid } from './BeatGrid.js';
import { SectionHandles } from './SectionHandles.js';

const BAR_PITCH = 3;
const QUICKEST_REDRAW_MS = 60;
const NO_PEAKS = [];

/** The mix, with the open take growing over it. A long loop's bars change slowly, so it redraws less often. */
function LiveBars({ session: { state, take, lengthMs, layers }, mixPeaks, barCount, ...size }) {
  const { looper } = useServices();
  const readSpan = () => recordingSpanMs(take, looper.takeMs());
  const spanMs = usePolled(state === 'recording' && take.id, QUICKEST_REDRAW_MS, readSpan, lengthMs);
  const redrawMs = Math.max(QUICKEST_REDRAW_MS, spanMs / barCount / 3);
  const readPeaks = () => looper.takePeaks(msToFrames(spanMs, take.sampleRate));
  const takePeaks = usePolled(spanMs && take?.id, redrawMs, readPeaks, NO_PEAKS);

  const series = [
    layers.length > 0 && { heights: barHeights(mixPeaks, barCount, takePeaks), colour: palette.outline },
    take && {
      heights: barHeights(takePeaks, barCount, mixPeaks).map((h) => h || null),
      colour: stateColours[state],
    },
  ];
  return <Bars series={series.filter(Boolean)} {...size} />;
}

/** Shows its children from `left` up to the playhead, by sliding a window over them. */
function Played({ place, left, width, children }) {
  const sliding = useAnimatedStyle(() => ({ transform: [{ translateX: (place.get() - 1) * width }] }));
  const staying = useAnimatedStyle(() => ({ transform: [{ translateX: (1 - place.get()) * width - left }] }));
  return (
    <View style={[styles.window, { left }]}>
      <Animated.View style={[styles.window, sliding]}>
        <Animated.View style={[{ width }, staying]}>{children}</Animated.View>
      </Animated.View>
    </View>
  );
}

function Drawing({ session, place, width, height }) {
  const { state, layers, playheadMs, lengthMs } = session;
  const mixPeaks = useMemo(() => combinePeaks(layers), [layers]);
  const moving = useAnimatedStyle(() => ({ transform: [{ translateX: place.get() * width }] }));
  const barCount = Math.floor(width / BAR_PITCH);
  const size = { width, height: height - BEAT_LABELS_HEIGHT };
  const played =
    state === 'playing' ? [{ heights: barHeights(mixPeaks, barCount), colour: stateColours.playing }] : [];

  return (
    <>
      {layers.length > 0 && <BeatGrid session={session} place={place} width={width} />}
      <View style={styles.bars}>
        <LiveBars session={session} mixPeaks={mixPeaks} barCount={barCount} {...size} />
        <Played place={place} left={(playheadMs * width) / (lengthMs || 1)} width={width}>
          <Bars series={played} {...size} />
        </Played>
        {state !== 'empty' && <Animated.View testID="playhead" style={[styles.playhead, moving]} />}
      </View>
    </>
  );
}

export function Waveform({ session, place }) {
  const { t } = useText();
  const [size, setSize] = useState(null);
  // Whole bars, so that each falls on the same part of a pixel.
  const width = size && BAR_PITCH * Math.floor(size.width / BAR_PITCH);
  return (
    <View style={styles.frame} onLayout={({ nativeEvent: { layout } }) => layout.width && setSize(layout)}>
      <View style={[styles.frame, { width }]}>
        <View testID="waveform" accessible role="img" aria-label={t('looper.waveform')} style={fill}>
          {size && <Drawing session={session} place={place} width={width} height={size.height} />}
        </View>
        {size && session.abEnabled && <SectionHandles session={session} width={width} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: 'center' },
  bars: { ...fill, top: BEAT_LABELS_HEIGHT },
  window: { ...fill, overflow: 'hidden' },
  playhead: { position: 'absolute', top: 0, bottom: 0, left: -1, width: 2, backgroundColor: palette.text },
});
