import Star from 'lucide-react-native/icons/star';
import { FormTextField, Notice } from '../../../design-system';
import { CompanyFormPage } from '../components/CompanyFormPage';
import { reviewLinkSchema } from '../schemas';

export function ReviewLinkSettingsScreen() {
  return (
    <CompanyFormPage
      title="Review link"
      schema={reviewLinkSchema}
      getDefaultValues={({ reviewUrl }) => ({ reviewUrl: reviewUrl ?? '' })}
    >
      {(fieldProps) => (
        <>
          <FormTextField
            {...fieldProps}
            name="reviewUrl"
            label="Web address"
            optional
            hint="The page where clients leave you a review."
            placeholder="g.page/r/your-company/review"
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
          />
          {fieldProps.editable && (
            <Notice
              tone="primary"
              icon={Star}
              title="Using Google reviews?"
              message="Open your Google Business Profile, choose “Ask for reviews” and copy the link."
            />
          )}
        </>
      )}
    </CompanyFormPage>
  );
}
