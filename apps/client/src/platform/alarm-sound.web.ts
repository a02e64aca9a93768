const TONES_HZ = [988, 740, 988, 740, 988, 740];
const TONE_SECONDS = 0.25;

let audio: AudioContext | undefined;

/** A browser stays silent until someone has touched the page, and then `resume` never answers. */
export async function playAlarm(): Promise<boolean> {
  audio ??= new AudioContext();
  const patience = new Promise((resolve) => setTimeout(resolve, 1000));
  await Promise.race([audio.resume().catch(() => undefined), patience]);
  if (audio.state !== 'running') return false;

  const start = audio.currentTime;
  const siren = new OscillatorNode(audio, { type: 'square' });
  TONES_HZ.forEach((hz, index) => siren.frequency.setValueAtTime(hz, start + index * TONE_SECONDS));
  siren.connect(new GainNode(audio, { gain: 0.3 })).connect(audio.destination);
  siren.start(start);
  siren.stop(start + TONES_HZ.length * TONE_SECONDS);
  return true;
}
