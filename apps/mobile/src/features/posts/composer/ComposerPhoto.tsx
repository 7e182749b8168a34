import type { LucideIcon } from 'lucide-react-native';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useUserServices } from '../../../data/services.ts';
import { LOCAL_WRITE_ERROR_MESSAGE } from '../../../data/use-local-write.ts';
import { Icon } from '../../../ui/Icon.tsx';
import { IconButton } from '../../../ui/IconButton.tsx';
import { Text } from '../../../ui/Text.tsx';
import { useShowToast } from '../../../ui/toast.ts';
import { colors, radii, spacing } from '../../../ui/tokens.ts';
import { Touchable } from '../../../ui/Touchable.tsx';
import { Photo } from '../../media/Photo.tsx';
import { PhotoPickerNotice } from '../../media/PhotoPickerNotice.tsx';
import { usePhotoPicker } from '../../media/use-photo-picker.ts';
import type { PostDraft } from '../post-draft.ts';
import { usePhotoSource } from '../use-photo-source.ts';
import { attachDraftPhoto, updateDraft } from './composer-state.ts';

type SourceTileProps = { icon: LucideIcon; label: string; isDisabled: boolean; onPress: () => void };

export function ComposerPhoto({ draft }: { draft: PostDraft }): ReactNode {
  const services = useUserServices();
  const source = usePhotoSource({ photoKey: draft.photoKey, draft }, 'medium');
  if (!draft.photoFileName && !draft.photoKey) return <PhotoSources />;
  return (
    <View>
      <Photo source={source} style={styles.photo} />
      <IconButton
        icon={Trash}
        label="Remove photo"
        onPress={() => updateDraft(services, { photoKey: null, photoFileName: null })}
        style={styles.removeButton}
      />
    </View>
  );
}

function PhotoSources(): ReactNode {
  const services = useUserServices();
  const showToast = useShowToast();
  const { takePhoto, choosePhoto, isPending, issue } = usePhotoPicker((photo) =>
    attachDraftPhoto(services, photo).catch(() => showToast({ message: LOCAL_WRITE_ERROR_MESSAGE, tone: 'danger' })),
  );
  return (
    <>
      <View style={styles.tiles}>
        <SourceTile icon={Camera} label="Take photo" isDisabled={isPending} onPress={takePhoto} />
        <SourceTile icon={Images} label="Choose photo" isDisabled={isPending} onPress={choosePhoto} />
      </View>
      <PhotoPickerNotice issue={issue} />
    </>
  );
}

function SourceTile({ icon, label, isDisabled, onPress }: SourceTileProps): ReactNode {
  return (
    <Touchable disabled={isDisabled} onPress={() => onPress()} style={styles.tile}>
      <Icon icon={icon} color="text" size={26} />
      <Text variant="control" align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 3 / 2, borderRadius: radii.card },
  removeButton: { position: 'absolute', top: spacing.md, right: spacing.md },
  tiles: { flexDirection: 'row', gap: spacing.md },
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xl,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
});
