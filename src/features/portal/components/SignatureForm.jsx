import PenLine from 'lucide-react-native/icons/pen-line';
import Type from 'lucide-react-native/icons/type';
import { lazy, Suspense } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import {
  Card,
  ChipGroup,
  createThemedStyles,
  Field,
  FormTextField,
  Section,
  Skeleton,
  Text,
} from '../../../design-system';
import { SIGNATURE_PAD_HEIGHT } from '../strokes';

// Keeps Gesture Handler and Reanimated out of the portal's first load.
const SignaturePad = lazy(async () => ({ default: (await import('./SignaturePad')).SignaturePad }));

const METHOD_OPTIONS = [
  { value: 'draw', label: 'Draw', icon: PenLine },
  { value: 'type', label: 'Type', icon: Type },
];

/** The fields of `approvalSchema`. `ref` is the section, for scrolling to it. */
export function SignatureForm({ form, hasTerms, ref }) {
  const { control, getValues } = form;
  const styles = useStyles();
  const { field: method } = useController({ control, name: 'method' });
  const { field: strokes, fieldState } = useController({ control, name: 'signature.strokes' });
  const isDrawn = method.value === 'draw';

  return (
    <View ref={ref} collapsable={false}>
      <Section title="Your signature">
        <Card style={styles.card}>
          <ChipGroup
            label="How to sign"
            options={METHOD_OPTIONS}
            value={method.value}
            onChange={method.onChange}
          />
          {isDrawn && (
            <Field error={fieldState.error?.message}>
              <Suspense fallback={<Skeleton height={SIGNATURE_PAD_HEIGHT} />}>
                <SignaturePad
                  strokes={strokes.value}
                  hasError={fieldState.invalid}
                  onUpdate={(update) => strokes.onChange(update(getValues(strokes.name)))}
                />
              </Suspense>
            </Field>
          )}
          <FormTextField
            control={control}
            name="signature.name"
            label="Full name"
            hint={isDrawn ? undefined : 'Your typed name is your signature.'}
            autoComplete="name"
            autoCapitalize="words"
            autoCorrect={false}
            enterKeyHint="done"
          />
          <Text variant="caption" color="textSecondary">
            {`By approving, you agree to this proposal${hasTerms ? ' and its terms' : ''} and to signing electronically.`}
          </Text>
        </Card>
      </Section>
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  card: { gap: spacing.md, paddingTop: spacing.md },
}));
