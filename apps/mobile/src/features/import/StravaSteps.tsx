import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/Icon.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Numeral } from '../../ui/Numeral.tsx';
import { RowGroup } from '../../ui/RowGroup.tsx';
import { Section } from '../../ui/Section.tsx';
import { sizes } from '../../ui/tokens.ts';
import { useOpenUrl } from '../../ui/use-open-url.ts';

const STRAVA_ACCOUNT_URL = 'https://www.strava.com/account';

export function StravaSteps(): ReactNode {
  const openUrl = useOpenUrl();
  return (
    <Section title="From Strava">
      <RowGroup>
        <ListRow
          leading={<StepNumber value={1} />}
          title="Sign in at strava.com"
          subtitle="Go to Settings, My Account."
          trailing={<Icon icon={ExternalLink} color="textSecondary" size={18} />}
          hasChevron={false}
          onPress={() => openUrl(STRAVA_ACCOUNT_URL)}
        />
        <ListRow
          leading={<StepNumber value={2} />}
          title="Request your archive"
          subtitle="Choose the download, not the deletion."
        />
        <ListRow
          leading={<StepNumber value={3} />}
          title="Choose the ZIP file here"
          subtitle="Strava e-mails you a link. Save the file to this phone, without unpacking it."
        />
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
