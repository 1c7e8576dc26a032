const MAX_MATCH_COUNT = 30;

const COMMON_TIME_ZONES = [
  { value: 'America/New_York', label: 'Eastern Time', description: 'New York, Atlanta, Toronto' },
  { value: 'America/Chicago', label: 'Central Time', description: 'Chicago, Dallas, Minneapolis' },
  { value: 'America/Denver', label: 'Mountain Time', description: 'Denver, Salt Lake City' },
  { value: 'America/Phoenix', label: 'Arizona Time', description: 'Phoenix, Tucson' },
  { value: 'America/Los_Angeles', label: 'Pacific Time', description: 'Los Angeles, Seattle' },
  { value: 'America/Anchorage', label: 'Alaska Time', description: 'Anchorage' },
  { value: 'Pacific/Honolulu', label: 'Hawaii Time', description: 'Honolulu' },
  { value: 'America/Halifax', label: 'Atlantic Time', description: 'Halifax' },
];

/** Returns the picker option of an IANA name: "America/Indiana/Tell_City" is "Tell City". */
export function describeTimeZone(name) {
  const [city, ...regions] = name.replace(/_/g, ' ').split('/').reverse();
  const commonOption = COMMON_TIME_ZONES.find((option) => option.value === name);
  return commonOption ?? { value: name, label: city, description: regions.join(', ') };
}

/** Returns the common time zones for a blank `search`, and otherwise its matches in `allNames`. */
export function searchTimeZones(allNames, search) {
  if (!search) return COMMON_TIME_ZONES;
  const names = new Set([...COMMON_TIME_ZONES.map((option) => option.value), ...allNames]);
  return Array.from(names, describeTimeZone)
    .filter(({ label, description }) =>
      `${label} ${description}`.toLowerCase().includes(search.toLowerCase()),
    )
    .slice(0, MAX_MATCH_COUNT);
}
