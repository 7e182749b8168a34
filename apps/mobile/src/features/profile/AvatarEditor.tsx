import { useMutation } from '@tanstack/react-query';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { storeAccount, useAccount } from '../../data/account.ts';
import { getErrorMessage } from '../../data/errors.ts';
import { useUserServices, type UserServices } from '../../data/services.ts';
import { ActionSheet, type SheetAction } from '../../ui/ActionSheet.tsx';
import { ConfirmDialog } from '../../ui/ConfirmDialog.tsx';
import { ErrorText } from '../../ui/ErrorText.tsx';
import { Icon } from '../../ui/Icon.tsx';
import { useShowToast } from '../../ui/toast.ts';
import { colors, radii, spacing } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/Touchable.tsx';
import { PhotoPickerNotice } from '../media/PhotoPickerNotice.tsx';
import { PHOTO_ERROR_MESSAGES, uploadPhoto } from '../media/upload-photo.ts';
import { usePhotoPicker } from '../media/use-photo-picker.ts';
import { UserAvatar } from '../media/UserAvatar.tsx';

/** A null `photoUri` removes the avatar. */
async function saveAvatar(services: UserServices, photoUri: string | null): Promise<void> {
  const { media } = services.api;
  const key = photoUri && (await uploadPhoto(services, photoUri));
  storeAccount(services, await (key ? media.setAvatar({ key }) : media.removeAvatar()));
}

/** A change of photo is saved at once, apart from the name and the handle. */
export function AvatarEditor(): ReactNode {
  const services = useUserServices();
  const account = useAccount();
  const showToast = useShowToast();
  const [visibleSheet, setVisibleSheet] = useState<'menu' | 'removal' | null>(null);
  const closeSheet = (): void => setVisibleSheet(null);
  const mutation = useMutation({
    mutationFn: (photoUri: string | null) => saveAvatar(services, photoUri),
    onSuccess: (_result, photoUri) => showToast({ message: photoUri ? 'Photo updated' : 'Photo removed' }),
  });
  const picker = usePhotoPicker((photo) => mutation.mutate(photo.uri));

  function removePhoto(): void {
    closeSheet();
    mutation.mutate(null);
  }

  const actions: SheetAction[] = [
    { label: 'Take photo', icon: Camera, onPress: picker.takePhoto },
    { label: 'Choose photo', icon: Images, onPress: picker.choosePhoto },
  ];
  if (account.avatarKey) {
    actions.push({
      label: 'Remove photo',
      icon: Trash,
      isDestructive: true,
      onPress: () => setVisibleSheet('removal'),
    });
  }

  return (
    <>
      <Touchable
        aria-label="Change photo"
        aria-busy={mutation.isPending}
        disabled={mutation.isPending}
        onPress={() => setVisibleSheet('menu')}
        style={styles.avatar}
      >
        <UserAvatar user={account} size={104} />
        <View style={styles.cameraBadge}>
          {mutation.isPending ? <ActivityIndicator color={colors.text} /> : <Icon icon={Camera} size={18} />}
        </View>
      </Touchable>
      <PhotoPickerNotice issue={picker.issue} />
      <ErrorText message={mutation.error && getErrorMessage(mutation.error, PHOTO_ERROR_MESSAGES)} />
      <ActionSheet isVisible={visibleSheet === 'menu'} title="Profile photo" actions={actions} onClose={closeSheet} />
      <ConfirmDialog
        isVisible={visibleSheet === 'removal'}
        title="Remove your photo?"
        message="People will see your initials instead."
        confirmLabel="Remove"
        onConfirm={removePhoto}
        onCancel={closeSheet}
      />
    </>
  );
}

const styles = StyleSheet.create({
  avatar: { alignSelf: 'center', marginVertical: spacing.xs },
  cameraBadge: {
    position: 'absolute',
    right: -spacing.xs,
    bottom: -spacing.xs,
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 3,
    borderColor: colors.background,
    backgroundColor: colors.surfaceRaised,
  },
});
