import {getImageUrl} from '@feltside/contract';
import {useIsMutating, useMutation} from '@tanstack/react-query';
import Trash from 'iconsax-react-nativejs/dist/esm/Trash';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {usePlatform} from '../platform/PlatformContext';
import type {PhotoPickerResult} from '../platform/types';
import {ApiError} from '../services/apiError';
import {uploadImage} from '../services/images';
import {Banner} from './Banner';
import {Button} from './Button';
import {ErrorBanner} from './ErrorBanner';
import {IconButton} from './IconButton';

const UPLOAD_KEY = ['uploadImage'];

interface ImageFieldProps {
  /** The label of the button that opens the photo picker. */
  label: string;
  imageId: string | null;
  onChange: (imageId: string | null) => void;
  renderPreview: (imageUrl: string | null) => ReactNode;
}

/** A form should not be saved while this is true, or it would miss the new image. */
export function useIsUploadingImage(): boolean {
  return useIsMutating({mutationKey: UPLOAD_KEY}) > 0;
}

/** Picks and uploads a photo or a logo. */
export function ImageField({label, imageId, onChange, renderPreview}: ImageFieldProps) {
  const {t} = useTranslation();
  const {photoPicker, openSettings} = usePlatform();
  const [pickerStatus, setPickerStatus] = useState<PhotoPickerResult['status'] | 'failed'>();
  const upload = useMutation({
    mutationKey: UPLOAD_KEY,
    mutationFn: uploadImage,
    onSuccess: image => onChange(image.id),
  });

  async function pickImage() {
    const result = await photoPicker.pickPhoto().catch(() => ({status: 'failed'}) as const);
    setPickerStatus(result.status);
    if (result.status === 'picked') {
      upload.mutate(result.photo);
    }
  }

  return (
    <View className="gap-3">
      <View className="flex-row items-center gap-3">
        {renderPreview(getImageUrl(imageId))}
        <Button
          label={label}
          variant="outline"
          size="small"
          loading={upload.isPending}
          requiresConnection
          onPress={pickImage}
          className="shrink"
        />
        {imageId !== null && (
          <IconButton icon={Trash} label={t('actions.remove')} onPress={() => onChange(null)} />
        )}
      </View>
      {pickerStatus === 'denied' && (
        <Banner
          tone="warning"
          message={t('photos.denied')}
          action={openSettings && {label: t('actions.openSettings'), onPress: openSettings}}
        />
      )}
      <ErrorBanner
        error={pickerStatus === 'failed' ? new ApiError('image_unsupported') : upload.error}
      />
    </View>
  );
}
