import { useState } from 'react';
import type { Abilities, CameraFeedProps, CameraProblem } from './camera-feed';

export interface CameraState {
  /** The `key` of the feed. A new one starts the camera afresh. */
  run: number;
  /** Undefined while the feed should not be drawn. */
  feed: CameraFeedProps | undefined;
  /** Present once there is a picture. */
  abilities?: Abilities;
  problem?: CameraProblem;
  toggleTorch: () => void;
  flip: () => void;
  retry: () => void;
}

type State = Pick<CameraState, 'run' | 'abilities' | 'problem'> &
  Pick<CameraFeedProps, 'facing' | 'torch'>;

export function useCamera(): CameraState {
  const [state, setState] = useState<State>({ run: 0, facing: 'back', torch: false });
  const { run, facing, torch, abilities, problem } = state;
  const restart = (side: State['facing']): void =>
    setState({ run: run + 1, facing: side, torch: false });
  const change = (news: Partial<State>): void =>
    setState((current) => (current.run === run ? { ...current, ...news } : current));

  const feed: CameraFeedProps = {
    facing,
    torch,
    onReady: (found) => change({ abilities: found, problem: undefined }),
    onProblem: (met) => change({ abilities: undefined, problem: met }),
  };
  return {
    run,
    // A refused feed stays, to notice when it is allowed.
    feed: problem && problem !== 'refused' ? undefined : feed,
    abilities,
    problem,
    toggleTorch: () => change({ torch: !torch }),
    flip: () => restart(facing === 'back' ? 'front' : 'back'),
    retry: () => restart('back'),
  };
}
