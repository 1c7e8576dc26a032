function sumValues(values) {
  return values.reduce((total, value) => total + value, 0);
}

/** `dates` holds one `{ date, crewDays }` for each date of the plan's `days`, in their order. */
export function summarizePlan({ days }) {
  const dates = [...new Set(days.map((day) => day.date))];
  return {
    jobCount: sumValues(days.map((day) => day.newJobIds.length)),
    driveMinutes: sumValues(days.map((day) => day.driveMinutes)),
    dates: dates.map((date) => ({
      date,
      crewDays: days.filter((day) => day.date === date),
    })),
  };
}
