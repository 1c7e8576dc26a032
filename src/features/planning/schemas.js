import * as yup from 'yup';
import { addCalendarDays } from '../../lib/dates';

const DEFAULT_DAY_COUNT = 42;

export const seasonPlanSchema = yup.object({
  jobType: yup.string().required(),
  fromDate: yup.string().required('Choose a day'),
  toDate: yup
    .string()
    .required('Choose a day')
    .test(
      'order',
      'The last day is before the first day',
      (toDate, { parent }) => toDate >= parent.fromDate,
    ),
  crewIds: yup.array().min(1, 'Choose at least one crew'),
});

export function createPlanFormValues({ jobType, crews, today }) {
  return {
    jobType: jobType === 'takedown' ? jobType : 'install',
    fromDate: addCalendarDays(today, 1),
    toDate: addCalendarDays(today, DEFAULT_DAY_COUNT),
    crewIds: crews.map((crew) => crew.id),
  };
}
