import { JobBins } from '../../bins/components/PropertyBins';
import { JobFollowUp } from '../../field/office/JobFollowUp';
import { JobWork } from '../../field/office/JobWork';
import { JobDocuments } from './JobDocuments';
import { JobHero } from './JobHero';
import { JobNotes } from './JobNotes';
import { JobSite } from './JobSite';
import { JobVisit } from './JobVisit';

/** The Job screen from top to bottom. Each component takes `{ job, isOffice }`. */
export const JOB_SECTIONS = [
  { key: 'hero', Component: JobHero },
  { key: 'followUp', Component: JobFollowUp, isOfficeOnly: true },
  { key: 'visit', Component: JobVisit },
  { key: 'notes', Component: JobNotes },
  { key: 'site', Component: JobSite },
  { key: 'bins', Component: JobBins, isOfficeOnly: true },
  { key: 'work', Component: JobWork, isOfficeOnly: true },
  { key: 'documents', Component: JobDocuments, isOfficeOnly: true },
];
