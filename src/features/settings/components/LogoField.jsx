import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { usePhotoUpload } from '../../../api/usePhotoUpload';
import { Button, Card, createThemedStyles, Text } from '../../../design-system';
import { CompanyLogo } from './CompanyLogo';

/** Edits the form value `logo`, a media object or null. */
export function LogoField({ control, editable }) {
  const styles = useStyles();
  const { pickAndUploadPhoto, isUploading } = usePhotoUpload();
  const {
    field: { value: logo, onChange },
  } = useController({ control, name: 'logo' });

  async function chooseLogo() {
    const media = await pickAndUploadPhoto('library');
    if (media) onChange(media);
  }

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <CompanyLogo logo={logo} size={64} />
        <View style={styles.flexible}>
          <Text variant="bodyStrong">Logo</Text>
          <Text variant="footnote" color="textSecondary">
            Clients see it on proposals and invoices.
          </Text>
        </View>
      </View>
      {editable && (
        <View style={styles.row}>
          <View style={styles.flexible}>
            <Button
              label={logo ? 'Change logo' : 'Add logo'}
              variant="secondary"
              size="small"
              loading={isUploading}
              onPress={chooseLogo}
            />
          </View>
          {logo && (
            <Button
              label="Remove"
              variant="dangerGhost"
              size="small"
              onPress={() => onChange(null)}
            />
          )}
        </View>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  flexible: { flex: 1 },
}));
