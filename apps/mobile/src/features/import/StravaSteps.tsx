import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListRow } from '../../ui/ListRow.tsx';
import { Numeral } from '../../ui/Numeral.tsx';
import { RowGroup } from '../../ui/RowGroup.tsx';
import { Section } from '../../ui/Section.tsx';
import { sizes } from '../../ui/tokens.ts';

const STEPS = [
  { title: 'Sign in at strava.com', subtitle: 'Open Settings, then My Account.' },
  { title: 'Request your archive', subtitle: 'Choose the download, not the deletion.' },
  {
    title: 'Choose the ZIP file here',
    subtitle: 'Strava e-mails you a link. Save the file to this phone, without unpacking it.',
  },
];

export function StravaSteps(): ReactNode {
  return (
    <Section title="From Strava">
      <RowGroup>
        {STEPS.map((step, index) => (
          <ListRow key={step.title} {...step} leading={<StepNumber value={index + 1} />} />
        ))}
      </RowGroup>
    </Section>
  );
}

function StepNumber({ value }: { value: number }): ReactNode {
  return (
    <View style={styles.stepNumber}>
      <Numeral value={String(value)} size="sm" color="accent" />
    </View>
  );
}

const styles = StyleSheet.create({ stepNumber: { minWidth: sizes.icon, alignItems: 'center' } });
