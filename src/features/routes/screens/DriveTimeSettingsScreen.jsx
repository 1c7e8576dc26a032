import { FormTextField, Notice } from '../../../design-system';
import { CompanyFormPage } from '../../settings/components/CompanyFormPage';
import { driveTimeSchema } from '../schemas';

function getDefaultValues({ roadFactor, driveSpeedMph }) {
  return { roadFactor: String(roadFactor), driveSpeedMph: String(driveSpeedMph) };
}

export function DriveTimeSettingsScreen() {
  return (
    <CompanyFormPage
      title="Drive time"
      schema={driveTimeSchema}
      getDefaultValues={getDefaultValues}
    >
      {(fieldProps) => (
        <>
          <FormTextField
            {...fieldProps}
            name="roadFactor"
            label="Road factor"
            hint="Road miles for each straight-line mile. 1.4 suits most suburbs."
            inputMode="decimal"
          />
          <FormTextField
            {...fieldProps}
            name="driveSpeedMph"
            label="Average speed"
            hint="Including lights and traffic."
            suffix="mph"
            inputMode="numeric"
          />
          <Notice
            tone="primary"
            message="Routes and season plans estimate drive time from the distance between map pins. If crews arrive later than planned, lower the speed."
          />
        </>
      )}
    </CompanyFormPage>
  );
}
