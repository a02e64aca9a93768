import type { CourseLaunch } from '@safety/contract';
import type { ScormData } from '@safety/domain';
import type { DataModel, Dialect } from './dialects';

export interface Session {
  model: DataModel;
  /** What is saved: the values that the course has set in this attempt, and its time so far. */
  data: ScormData;
}

function modelWith(dialect: Dialect, values: ScormData): DataModel {
  const model = dialect.createModel();
  for (const [name, value] of Object.entries(values)) {
    try {
      if (value !== '') model.setCMIValue(name, value);
    } catch {
      // One value that the model will not take must not cost the learner the others.
    }
  }
  model.lastErrorCode = '0';
  return model;
}

/** A new data model that goes on from what an earlier session saved. */
export function resumeSession(dialect: Dialect, launch: CourseLaunch, saved: ScormData): Session {
  const { core, bookmark } = dialect;
  // These two belong to one session. Left in place, its time would be counted again.
  const { [`${core}.session_time`]: lastTime, [`${core}.exit`]: exit, ...data } = saved;
  if (lastTime) data[`${core}.total_time`] = modelWith(dialect, saved).cmi.getCurrentTotalTime();
  // A course that was cut off has had no chance to say "suspend".
  const resumes =
    exit === 'suspend' || Boolean(data['cmi.suspend_data']) || Boolean(data[bookmark]);
  const otherwise = Object.keys(saved).length === 0 ? 'ab-initio' : '';
  const entry = { [`${core}.entry`]: resumes ? 'resume' : otherwise };
  return { data, model: modelWith(dialect, { ...dialect.given(launch), ...data, ...entry }) };
}
