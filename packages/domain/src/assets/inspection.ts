import { checkOf, failedChecks, rowsOf, type CompiledForm, type FormValues } from '../forms';

interface InspectionOutcome {
  /** A form in which nothing was checked is `completed`: it cannot be said to have passed. */
  outcome: 'passed' | 'failed' | 'completed';
  failedCount: number;
}

export function inspectionOutcome(form: CompiledForm, values: FormValues): InspectionOutcome {
  const failedCount = failedChecks(form, values).length;
  if (failedCount > 0) return { outcome: 'failed', failedCount };
  const rows = [...form.fields.values()].flatMap(({ type, key }) =>
    type === 'group' ? rowsOf(values[key]) : [],
  );
  const passed = [values, ...rows].some((row) =>
    Object.values(row).some((value) => checkOf(value)?.result === 'pass'),
  );
  return { outcome: passed ? 'passed' : 'completed', failedCount };
}
