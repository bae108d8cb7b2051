const NOTES_HZ = [784, 1047];
const NOTE_GAP_SECONDS = 0.18;
const RING_SECONDS = 0.9;

let audio;

export function canChime() {
  return audio?.state === 'running';
}

// Browsers allow sound only from a tap, so call this in one. A phone may take it away again later.
export function allowChime(onChange) {
  audio ??= new AudioContext();
  audio.onstatechange = onChange;
  return audio.resume().then(onChange);
}

export function playChime() {
  if (!canChime()) return;

  NOTES_HZ.forEach((frequency, index) => {
    const start = audio.currentTime + index * NOTE_GAP_SECONDS;
    const volume = new GainNode(audio);
    volume.gain
      .setValueAtTime(0.4, start)
      .exponentialRampToValueAtTime(0.001, start + RING_SECONDS);
    const tone = new OscillatorNode(audio, { frequency });
    tone.connect(volume).connect(audio.destination);
    tone.start(start);
    tone.stop(start + RING_SECONDS);
  });
}
