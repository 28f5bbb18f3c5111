import { BYTES_PER_FRAME } from './pcm.js';

const HEADER_BYTES = 44;

/** The header of a mono 16-bit WAV. Written apart from the samples so that an export can stream. */
export function wavHeader(frames, sampleRate) {
  const header = new Uint8Array(HEADER_BYTES);
  const view = new DataView(header.buffer);
  const tag = (offset, text) => header.set(new TextEncoder().encode(text), offset);
  const dataBytes = frames * BYTES_PER_FRAME;

  tag(0, 'RIFF');
  view.setUint32(4, HEADER_BYTES - 8 + dataBytes, true);
  tag(8, 'WAVEfmt ');
  view.setUint32(16, 16, true); // bytes of format
  view.setUint16(20, 1, true); // PCM
  view.setUint16(22, 1, true); // channels
  view.setUint32(24, sampleRate, true);
  view.setUint32(28, sampleRate * BYTES_PER_FRAME, true);
  view.setUint16(32, BYTES_PER_FRAME, true);
  view.setUint16(34, 8 * BYTES_PER_FRAME, true);
  tag(36, 'data');
  view.setUint32(40, dataBytes, true);
  return header;
}
