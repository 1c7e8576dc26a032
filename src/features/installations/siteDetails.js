import Clock from 'lucide-react-native/icons/clock';
import HardHat from 'lucide-react-native/icons/hard-hat';
import KeyRound from 'lucide-react-native/icons/key-round';
import Plug from 'lucide-react-native/icons/plug';
import Timer from 'lucide-react-native/icons/timer';

/** The text fields of an installation record, in the order that a crew needs them. */
export const SITE_DETAILS = [
  { name: 'gateCode', label: 'Gate code', icon: KeyRound },
  { name: 'ladderNotes', label: 'Ladder notes', icon: HardHat, multiline: true },
  { name: 'outletLocation', label: 'Outlets', icon: Plug, multiline: true },
  { name: 'timerLocation', label: 'Timer location', icon: Timer },
  { name: 'timerSchedule', label: 'Timer schedule', icon: Clock, placeholder: 'Dusk to 11 PM' },
];

export function pickSiteDetails(details) {
  return Object.fromEntries(SITE_DETAILS.map(({ name }) => [name, details[name]]));
}

/** Returns the changed fields only, so that a save keeps what others entered meanwhile. */
export function getChangedDetails(values, initialValues) {
  const entries = Object.entries(values).map(([name, text]) => [name, text.trim()]);
  return Object.fromEntries(entries.filter(([name, text]) => text !== initialValues[name]));
}

/** Returns `installation` as it will be once the server has the queued `operations`. */
export function applyQueuedEdits(installation, operations) {
  const edits = operations.filter(
    ({ kind, payload }) =>
      kind === 'editInstallation' && payload.propertyId === installation.propertyId,
  );
  const details = Object.assign(
    {},
    installation.details,
    ...edits.map(({ payload }) => payload.changes),
  );
  return { ...installation, details, edits };
}
