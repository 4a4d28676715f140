import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** A calendar date in the device's time zone, as `yyyy-MM-dd`. Dates compare correctly as strings. */
export type LocalDate = string;

export function toLocalDate(time: number | Date): LocalDate {
  return lightFormat(time, 'yyyy-MM-dd');
}

/** Returns the local midnight at the start of `date`. */
export function parseLocalDate(date: LocalDate): Date {
  return parseISO(date);
}

export function shiftLocalDate(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(addDays(parseLocalDate(date), dayCount));
}
