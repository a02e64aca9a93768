import type { CourseLaunch } from '@safety/contract';
import type { ScormData, ScormStandard } from '@safety/domain';
import { Scorm12API, Scorm2004API } from 'scorm-again';

export type DataModel = Scorm12API | Scorm2004API;

/** What differs between the two versions of SCORM. */
export interface Dialect {
  apiName: string;
  /** What the API's function names begin with, and the name of the one that ends a session. */
  callPrefix: string;
  finishCall: string;
  /** What the names of `entry`, `exit` and the times begin with. */
  core: string;
  bookmark: string;
  createModel(): DataModel;
  /** The values that the player, not the course, provides. */
  given(launch: CourseLaunch): ScormData;
}

// scorm-again is only the data model in the page. Saving and judging are ours.
const SETTINGS = { lmsCommitUrl: false, mastery_override: false, logLevel: 'NONE' } as const;

export const DIALECTS: Record<ScormStandard, Dialect> = {
  '1.2': {
    apiName: 'API',
    callPrefix: 'LMS',
    finishCall: 'Finish',
    core: 'cmi.core',
    bookmark: 'cmi.core.lesson_location',
    createModel: () => new Scorm12API(SETTINGS),
    given: ({ learner, item }) => ({
      'cmi.core.student_id': learner.id,
      'cmi.core.student_name': learner.name,
      'cmi.core.credit': 'credit',
      'cmi.launch_data': item.launchData,
      'cmi.student_data.mastery_score': String(item.passingScore ?? ''),
    }),
  },
  '2004': {
    apiName: 'API_1484_11',
    callPrefix: '',
    finishCall: 'Terminate',
    core: 'cmi',
    bookmark: 'cmi.location',
    createModel: () => new Scorm2004API(SETTINGS),
    given: ({ learner, item, hasNext, hasPrevious }) => ({
      'cmi.learner_id': learner.id,
      'cmi.learner_name': learner.name,
      'cmi.launch_data': item.launchData,
      'cmi.scaled_passing_score':
        item.passingScore === null ? '' : String(Number((item.passingScore / 100).toFixed(7))),
      'cmi.completion_threshold': String(item.completionThreshold ?? ''),
      'adl.nav.request_valid.continue': String(hasNext),
      'adl.nav.request_valid.previous': String(hasPrevious),
      ...Object.fromEntries(
        item.objectiveIds.map((id, index) => [`cmi.objectives.${index}.id`, id]),
      ),
    }),
  },
};
