import type { FieldType } from '@safety/domain';
import { check } from './check';
import { checkbox, multiselect, select } from './chosen';
import { crew } from './crew/crew';
import type { FieldView } from './field-view';
import { photo, signature } from './images';
import { group, section } from './structure';
import { calc, date, number, text } from './typed';

export const fieldViews: Record<FieldType, FieldView> = {
  text,
  number,
  select,
  checkbox,
  date,
  signature,
  photo,
  calc,
  multiselect,
  check,
  section,
  group,
  crew,
};
