import { FormSelectField } from '../../../design-system';
import { LEAD_SOURCE_OPTIONS } from '../leadSources';

const OPTIONS = [...LEAD_SOURCE_OPTIONS, { value: null, label: 'Not known' }];

export function LeadSourceField({ control }) {
  return (
    <FormSelectField control={control} name="leadSource" label="Lead source" options={OPTIONS} />
  );
}
