import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { useFrameCallback, useSharedValue } from 'react-native-reanimated';

import { useServices } from '../contexts/services.js';
import { framesToMs } from '../lib/dsp/frames.js';
import { isRunning, recordingSpanMs } from '../lib/looper/session.js';

const RESYNC_MS = 100;

function readClock(looper, { state, take, lengthFrames }) {
  if (state === 'recording') {
    const [takeMs, lapMs] = [looper.takeMs(), framesToMs(take.limitFrames, take.sampleRate)];
    return { laps: takeMs / lapMs, lapMs, from: 0, to: lapMs / recordingSpanMs(take, takeMs) };
  }
  const heard = looper.playhead();
  return heard && { ...heard, from: heard.from / lengthFrames, to: heard.to / lengthFrames };
}

/**
 * Shared values from 0 to 1: `lap` through the current lap, and `place` across the waveform. The UI
 * thread moves them between readings of the audio clock, so nothing renders per frame.
 */
export function usePlayhead(session) {
  const { looper } = useServices();
  const isMoving = useIsFocused() && isRunning(session);
  const reading = useSharedValue(null);
  const lap = useSharedValue(0);
  const place = useSharedValue(0);

  const move = useCallback(() => {
    'worklet';
    const clock = reading.get();
    if (!clock) return;
    const progress = Math.max(0, clock.laps + (Date.now() - clock.at) / clock.lapMs) % 1;
    lap.set(progress);
    place.set(clock.from + progress * (clock.to - clock.from));
  }, [reading, lap, place]);
  const frames = useFrameCallback(move, false);

  useEffect(() => {
    frames.setActive(isMoving);
    if (!isMoving) {
      reading.set(null);
      lap.set(0);
      place.set(session.playheadMs / (session.lengthMs || 1));
      return undefined;
    }
    const resync = () => {
      const clock = readClock(looper, session);
      reading.set(clock && { ...clock, at: Date.now() });
    };
    resync();
    const timer = setInterval(resync, RESYNC_MS);
    return () => clearInterval(timer);
  }, [looper, session, isMoving, frames, reading, lap, place]);

  return { lap, place };
}
