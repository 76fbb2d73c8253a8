import { Image } from 'expo-image';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MAX_PHOTO_MB, MAX_PHOTOS } from '#core/schemas/catalog.js';
import { photoUrl } from '../../components/catalog/ProviderArt';
import { FormPart, Note } from '../../components/console/fields';
import { Button, Failure, IconButton, Row, Tag } from '../../components/ui';
import { useOffline } from '../../stores/connection';
import { RADIUS, SPACE } from '../../theme';
import { useUploadPhoto } from '../../data/console';

// Asks an iPhone for a JPEG in place of its HEIC.
const PICKER = { mediaTypes: ['images'], quality: 0.9, preferredAssetRepresentationMode: 'compatible' };

export function PhotosPart() {
  const { t } = useTranslation('console');
  const offline = useOffline();
  const { getValues } = useFormContext();
  const { value: photos, onChange } = useController({ name: 'photos' }).field;
  const upload = useUploadPhoto({ onSuccess: (url) => onChange([...getValues('photos'), url]) });
  const without = (photo) => photos.filter((other) => other !== photo);

  async function pick() {
    const { assets } = await launchImageLibraryAsync(PICKER);
    if (assets?.length) upload.mutate(assets[0]);
  }

  return (
    <FormPart title={t('field.photos.label')}>
      {photos.length > 0 && (
        <Row wrap>
          {photos.map((photo, index) => (
            <View key={photo}>
              <Image
                source={photoUrl(photo)}
                accessibilityLabel={t('photo.name', { number: index + 1 })}
                style={styles.photo}
              />
              {index === 0 && <Tag title={t('photo.cover')} style={styles.cover} />}
              <Row gap="xs" style={styles.controls}>
                {index > 0 && (
                  <IconButton
                    floating
                    icon="star-outline"
                    size={18}
                    label={t('photo.makeCover', { number: index + 1 })}
                    onPress={() => onChange([photo, ...without(photo)])}
                  />
                )}
                <IconButton
                  floating
                  icon="trash-outline"
                  size={18}
                  label={t('photo.remove', { number: index + 1 })}
                  onPress={() => onChange(without(photo))}
                />
              </Row>
            </View>
          ))}
        </Row>
      )}
      <Row>
        <Button
          compact
          variant="secondary"
          icon="image-outline"
          title={t('photo.add')}
          busy={upload.isPending}
          disabled={offline || photos.length >= MAX_PHOTOS}
          onPress={pick}
        />
      </Row>
      <Failure error={upload.error} />
      <Note hint={t('photo.hint', { max: MAX_PHOTOS, megabytes: MAX_PHOTO_MB })} />
    </FormPart>
  );
}

const styles = {
  photo: { width: 156, height: 117, borderRadius: RADIUS.control },
  cover: { position: 'absolute', bottom: SPACE.xs, left: SPACE.xs },
  controls: { position: 'absolute', top: SPACE.xs, right: SPACE.xs },
};
