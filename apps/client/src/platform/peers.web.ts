import type { Peers } from '@safety/sync';

export function openPeers(topic: string): Peers {
  const channel = new BroadcastChannel(topic);
  return {
    announce: (changed) => channel.postMessage(changed),
    listen(onChanged) {
      channel.onmessage = ({ data }: MessageEvent<Parameters<typeof onChanged>[0]>) =>
        onChanged(data);
      return () => (channel.onmessage = null);
    },
    exclusively: async (name, work) => navigator.locks.request(`${topic} ${name}`, work),
  };
}
