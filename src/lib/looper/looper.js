import mitt from 'mitt';

import { loopLimitMs } from '../../constants/limits.js';
import { createAudioEngine } from '../audio/AudioEngine.js';
import { framesToMs, msToFrames } from '../dsp/frames.js';
import { levelProblem } from '../dsp/peaks.js';
import { newId } from '../ids.js';
import { createDraft } from '../storage/draft.js';
import { createButton } from './button.js';
import { followSession } from './followSession.js';
import { transition } from './machine.js';
import { createMicrophone } from './microphone.js';
import { EMPTY_SESSION, isRunning, overdubObstacle } from './session.js';

const PREMIUM_EVENTS = ['setSpeed', 'toggleSection', 'setSection'];

/**
 * Joins the button, the rules, the engine and the draft. `getOptions()` gives `{ premium, latencyMs,
 * countIn }`. It emits 'session', 'status', 'notice', 'inputOpened' and 'clearAsked'.
 */
export function createLooper({ device, permission, files, records, haptics, getOptions }) {
  const events = mitt();
  const notify = (notice) => notice && events.emit('notice', notice);
  const draft = createDraft({ files, records, onFailure: () => notify('writeFailed') });
  const engine = createAudioEngine({ device, draft });
  const microphone = createMicrophone({
    engine,
    permission,
    onStatus: (status) => events.emit('status', { microphone: status }),
    onOpened: (input) => events.emit('inputOpened', input),
  });
  let session = EMPTY_SESSION;
  let isInputWanted = false;
  let isInFront = true;
  let departures = 0;

  function become(next) {
    const before = session;
    if (next === before) return;
    session = next;
    followSession(engine, before, next);
    draft.save(next);
    events.emit('session', next);
    const isNewLoop = next.layers.length > 0 && (!before.layers.length || next.id !== before.id);
    if (isNewLoop && next.grid === undefined) findGrid(next);
    if (isRunning(before)) closeUnwantedInput();
  }

  function send(event) {
    if (PREMIUM_EVENTS.includes(event.type) && !getOptions().premium) return;
    const { session: next, notice } = transition(session, event);
    become(next);
    notify(notice);
  }

  /** Sends an event that closes any open take on `frame`. */
  function sendAt(type, frame = engine.frameAt(performance.now())) {
    const frames = session.state === 'recording' ? frame - session.take.startFrame : undefined;
    send({ type, frame, peakData: engine.takePeaks(frames) });
  }

  async function findGrid(loop) {
    // The mixer reports a layer that cannot be read. Here it only means that there is no grid.
    send({ type: 'setGrid', id: loop.id, grid: await engine.findGrid(loop).catch(() => null) });
  }

  const openWantedInput = () => isInputWanted && isInFront && !microphone.isAsking() && microphone.reopen();

  // Closing the microphone restarts an iPhone's audio engine, so it waits for silence.
  function closeUnwantedInput() {
    if (!isInputWanted && !isRunning(session)) microphone.close();
  }

  async function openTake(at) {
    if (!engine.isListening()) {
      const [{ state }, departuresBefore] = [session, departures];
      const isOpen = await microphone.acquire();
      if (isOpen && session.state === state && departures === departuresBefore) tap(performance.now());
      return;
    }
    const { premium, latencyMs, countIn } = getOptions();
    const countInBpm = countIn && session.state === 'empty' ? session.countInBpm : null;
    const cue = engine.cueTake(engine.frameAt(at), { latencyMs, countInBpm });
    const limitFrames = msToFrames(loopLimitMs(premium), cue.sampleRate);
    const createdAt = new Date().toISOString();
    send({ type: 'tap', take: { id: newId(), createdAt, limitFrames, countInBpm, ...cue } });
  }

  function tap(at) {
    const opensTake = session.state === 'empty' || (session.state === 'playing' && !overdubObstacle(session));
    if (opensTake) openTake(at);
    else sendAt('tap', engine.frameAt(at));
  }

  const button = createButton({
    getState: () => session.state,
    onHoldChange: (holdsAt) => events.emit('status', { holdsAt }),
    gestures: {
      tap(at) {
        tap(at);
        haptics.tap();
      },
      hold() {
        send({ type: 'hold' });
        haptics.stop();
      },
      doubleTap() {
        sendAt('stop');
        events.emit('clearAsked');
      },
      // A refusal waits for the lift, since the same touch-down may have begun a hold.
      release: (_, pressedIn) =>
        pressedIn === 'playing' && session.state === 'playing' && notify(overdubObstacle(session)),
    },
  });

  function shutDown(notice) {
    if (isRunning(session)) notify(notice);
    button.letGo();
    sendAt('stop');
    microphone.close();
    engine.close();
  }

  engine.on('interrupted', (cause) => {
    const wasListening = engine.isListening();
    shutDown('interrupted');
    // A player who has just plugged in is about to record, and the first note must not be missed.
    if (cause === 'route' && wasListening) openWantedInput();
  });
  engine.on('failed', () => isRunning(session) && shutDown('soundFailed'));
  engine.on('layerUnreadable', () => notify('layerUnreadable'));
  engine.on('progress', (progress) => events.emit('status', { progress }));
  engine.on('limitReached', (frame) => {
    button.noteAutoClose(performance.now());
    sendAt('closeTake', frame);
    notify(getOptions().premium ? 'premiumLimit' : 'freeLimit');
  });
  engine.on('layerComplete', ({ id, peakData }) => {
    send({ type: 'setPeaks', id, peakData });
    notify(levelProblem(peakData));
  });

  return {
    on: events.on,
    send,
    press: button.press,
    release: button.release,
    tap: () => tap(performance.now()),
    stop: () => sendAt('stop'),
    acquireMicrophone: microphone.acquire,

    /** Also calls off a take that is still waiting for the microphone. */
    closeTake() {
      departures++;
      sendAt('closeTake');
    },

    async restore() {
      const restored = await draft.restore();
      become(restored.session);
      if (restored.isDamaged) notify('draftDamaged');
    },

    /** Whether a screen that listens is in front. */
    wantInput(isWanted) {
      isInputWanted = isWanted;
      if (isWanted) openWantedInput();
      else closeUnwantedInput();
    },

    enterBackground() {
      isInFront = false;
      // Android reports its permission dialog as the app leaving the screen.
      if (!microphone.isAsking()) shutDown();
    },

    enterForeground() {
      isInFront = true;
      openWantedInput();
    },

    async measureLatency() {
      if (!(await microphone.acquire())) return { problem: 'noMicrophone' };
      sendAt('stop');
      return engine.measureLatency();
    },

    /** Resolves once every layer is in the mix. */
    loaded: engine.loaded,
    draft,
    renderMix: engine.renderMix,
    inputLevel: engine.inputLevel,
    takePeaks: engine.takePeaks,
    playhead: () => engine.playhead(getOptions().latencyMs),
    /** How long the open take has run. It is negative during a count-in. */
    takeMs: ({ take } = session) =>
      take ? framesToMs(engine.frameAt(performance.now()) - take.startFrame, take.sampleRate) : 0,
  };
}
