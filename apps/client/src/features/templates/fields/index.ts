import type { FieldType } from '@safety/domain';
import { checkbox, select } from './chosen';
import type { FieldView } from './field-view';
import { photo, signature } from './images';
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
};
