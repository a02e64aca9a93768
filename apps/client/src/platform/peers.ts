import { alone, type Peers } from '@safety/sync';

export const openPeers: (topic: string) => Peers = () => alone;
