function getFirstOfApril(year: number): Date {
  return new Date(`${year}-04-01T00:00:00+05:30`);
}

/** The academic year runs from April to March, in IST. */
export function getAcademicYearStart(now: Date): Date {
  const year = now.getUTCFullYear();
  return getFirstOfApril(now >= getFirstOfApril(year) ? year : year - 1);
}
