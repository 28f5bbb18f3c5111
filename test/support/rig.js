import FakeTimers from '@sinonjs/fake-timers';

import { msToFrames, wrap } from '../../src/lib/dsp/frames.js';
import { createLooper } from '../../src/lib/looper/looper.js';
import { createLibrary } from '../../src/lib/storage/library.js';

const STEP_MS = 10;
const LISTENING_PIECE_FRAMES = 2 ** 20;
let time = null;

/**
 * The real looper and engine on a simulated device, in simulated time. Starting a rig freezes the
 * one before it for good, as a kill would.
 */
export async function startRig(platform, setup = {}) {
  const {
    sampleRate = 48000,
    roundTripMs = 0,
    storage = platform.createStorage(),
    answer = 'granted',
  } = setup;
  time?.uninstall();
  time = FakeTimers.install({
    now: (time?.now ?? Date.UTC(2027, 0, 7)) + 1000,
    toFake: ['setTimeout', 'clearTimeout', 'setInterval', 'clearInterval', 'performance', 'Date'],
  });

  const hardware = platform.createHardware({ sampleRate, roundTripMs });
  const options = { premium: true, latencyMs: roundTripMs, countIn: false, ...setup.options };
  const permission = { answer, check: async () => permission.answer, request: async () => permission.answer };
  const { files, records } = storage;
  const looper = createLooper({
    device: hardware.device,
    permission,
    files,
    records,
    haptics: { tap() {}, stop() {} },
    getOptions: () => options,
  });
  const library = createLibrary({ files, records, draft: looper.draft, renderMix: looper.renderMix });

  const rig = {
    looper,
    library,
    hardware,
    storage,
    options,
    permission,
    session: { state: 'empty', layers: [], redoStack: [] },
    status: {},
    notices: [],
    get room() {
      return hardware.room;
    },
    frames: (ms) => msToFrames(ms, rig.room.rate),

    async run(ms, stepMs = STEP_MS) {
      for (let left = ms; left > 0; left -= stepMs) {
        const step = Math.min(stepMs, left);
        hardware.renderUntil(performance.now() + step);
        time.jump(step);
        hardware.deliver();
        await time.tickAsync(0);
      }
    },

    /** Blocks the JS thread while sound runs on. `first` is handled ahead of the input that piled up. */
    async stall(ms, first = () => {}) {
      hardware.renderUntil(performance.now() + ms);
      time.jump(ms);
      first();
      await rig.run(1);
    },

    async until(promise) {
      let isSettled = false;
      Promise.allSettled([promise]).then(() => (isSettled = true));
      while (!isSettled) await rig.run(STEP_MS);
      return promise;
    },

    /** Presses the button for `ms`, and returns the frame of the touch-down. */
    async tap(ms = 80) {
      const frame = rig.room?.frame();
      looper.press('finger', performance.now());
      await rig.run(ms);
      looper.release('finger', performance.now());
      await rig.run(30);
      return frame;
    },
    hold: () => rig.tap(1100),

    /** Records a take of `ms` between two taps, with `sound` reaching the microphone from the first. */
    async take(ms, sound = []) {
      rig.room.play(sound, rig.room.frame());
      const frame = await rig.tap();
      await rig.run(ms - 110);
      await rig.tap();
      return frame;
    },

    /** The next frame at which a lap starts, for a loop that has not been stopped since its first take. */
    nextLap: () => rig.room.frame() + wrap(rig.origin - rig.room.frame(), rig.session.lengthFrames),

    async listen(frames, from = rig.room.frame()) {
      const heard = new Float32Array(frames);
      // In pieces, since the room remembers only so long.
      for (let done = 0; done < frames; done += LISTENING_PIECE_FRAMES) {
        const to = from + Math.min(frames, done + LISTENING_PIECE_FRAMES);
        while (rig.room.frame() < to) await rig.run(STEP_MS);
        heard.set(rig.room.heard(from + done, to), done);
      }
      return heard;
    },

    async listenToLap() {
      await rig.run(150);
      return rig.listen(rig.session.lengthFrames, rig.nextLap());
    },

    /** Resumes a stopped loop and returns a whole lap, found by where the playhead says that it starts. */
    async resumeAndListen() {
      await rig.tap();
      await rig.run(400);
      rig.origin = rig.room.frame() - Math.round(looper.playhead().laps * rig.session.lengthFrames);
      return rig.listenToLap();
    },
  };

  looper.on('session', (session) => {
    rig.session = session;
    if (session.state === 'recording') rig.origin = session.take.startFrame - session.take.latencyFrames;
  });
  looper.on('status', (status) => Object.assign(rig.status, status));
  looper.on('notice', (notice) => rig.notices.push(notice));
  looper.on('clearAsked', () => rig.notices.push('clearAsked'));
  await rig.until(looper.restore().then(looper.loaded));
  looper.wantInput(true);
  await rig.run(setup.warmUpMs ?? 1000);
  return rig;
}
