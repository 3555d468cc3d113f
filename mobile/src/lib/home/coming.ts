import { shiftDay, type Day } from '#/lib/time/days';

/** The last day that "Due and coming" lists, for repeats and bills alike. */
export const lastComingDay = (today: Day): Day => shiftDay(today, 7);
