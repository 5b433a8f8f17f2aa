import { object, string } from 'yup';

/** No visit is valid; a date without a time is not. */
export const optionalVisitSchema = object({
  visitStart: string()
    .nullable()
    .defined()
    .test(
      'time',
      'visit_time_required',
      (visitStart, { parent }) => visitStart !== null || parent.visitDate === null,
    ),
  visitEnd: string()
    .nullable()
    .defined()
    .test(
      'order',
      'visit_end_before_start',
      (visitEnd, { parent }) => visitEnd === null || visitEnd > parent.visitStart,
    ),
});

export const requiredVisitSchema = optionalVisitSchema.concat(
  object({
    visitStart: string().required('visit_time_required'),
    visitEnd: string().required('visit_time_required'),
  }),
);
