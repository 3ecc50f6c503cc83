const NOTE_SECONDS = 0.14;
let audio: AudioContext | undefined;

/** Two rising notes for allowed, a low buzz for denied, so that staff need not look up. */
export function signalResult(allowed: boolean): void {
  audio ??= new AudioContext();
  const volume = new GainNode(audio, { gain: 0.12 });
  volume.connect(audio.destination);
  for (const [index, frequency] of (allowed ? [880, 1320] : [196, 165, 165]).entries()) {
    const note = new OscillatorNode(audio, { frequency, type: allowed ? 'sine' : 'square' });
    note.connect(volume);
    note.start(audio.currentTime + index * NOTE_SECONDS);
    note.stop(audio.currentTime + (index + 1) * NOTE_SECONDS);
  }
}
