import { useState, type ReactNode } from 'react';
import { useAccount } from '../../data/account.ts';
import { ListRow } from '../../ui/ListRow.tsx';
import { OptionSheet } from '../../ui/OptionSheet.tsx';
import { RowGroup } from '../../ui/RowGroup.tsx';
import { Section } from '../../ui/Section.tsx';
import { useUpdateSetting } from '../account/use-update-setting.ts';
import { POST_VISIBILITY_OPTIONS } from './post-visibility-options.ts';

export function PostsSection(): ReactNode {
  const { defaultPostVisibility } = useAccount().settings;
  const updateSetting = useUpdateSetting();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { icon, label } = POST_VISIBILITY_OPTIONS[defaultPostVisibility];
  return (
    <Section title="Pins">
      <RowGroup>
        <ListRow icon={icon} title="Default visibility" value={label} onPress={() => setIsSheetVisible(true)} />
      </RowGroup>
      <OptionSheet
        isVisible={isSheetVisible}
        title="Who sees new pins?"
        message="You can change it on each pin."
        options={Object.values(POST_VISIBILITY_OPTIONS)}
        value={defaultPostVisibility}
        onChange={(visibility) => updateSetting('defaultPostVisibility', visibility)}
        onClose={() => setIsSheetVisible(false)}
      />
    </Section>
  );
}
