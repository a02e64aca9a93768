import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import { Vibration } from 'react-native';
import alarm from '../../sounds/alarm.wav';

let player: AudioPlayer | undefined;

/** Sounds the alarm once, even with the ringer off. False if the device would not. */
export async function playAlarm(): Promise<boolean> {
  Vibration.vibrate([0, 500, 250, 500]);
  try {
    await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' });
    player ??= createAudioPlayer(alarm);
    await player.seekTo(0);
    player.play();
    return true;
  } catch {
    return false;
  }
}
