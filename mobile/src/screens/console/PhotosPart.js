import { useMutation } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MOST_PHOTO_MB, MOST_PHOTOS } from '#core/schemas/catalog.js';
import { api } from '../../api';
import { photoUrl } from '../../components/catalog/PlaceArt';
import { FormPart, Note } from '../../components/console/fields';
import { Button, Failure, IconButton, Row, Tag } from '../../components/ui';
import { useOffline } from '../../stores/connection';
import { RADIUS, SPACE } from '../../theme';

const UPLOAD_TIMEOUT_MS = 120_000;
// Asks an iPhone for a JPEG in place of its HEIC.
const PICKER = { mediaTypes: ['images'], quality: 0.9, preferredAssetRepresentationMode: 'compatible' };

async function uploadPhoto({ file, uri, fileName, mimeType }) {
  const body = new FormData();
  // A browser hands over a File; a phone, the place where the picture lies.
  body.append('photo', file ?? { uri, name: fileName ?? 'photo.jpg', type: mimeType ?? 'image/jpeg' });
  const { photo } = await api.post('/photos', body, {
    timeout: UPLOAD_TIMEOUT_MS,
    headers: { 'Content-Type': 'multipart/form-data' },
  });
  return photo.url;
}

export function PhotosPart() {
  const { t } = useTranslation('console');
  const offline = useOffline();
  const { getValues } = useFormContext();
  const { value: photos, onChange } = useController({ name: 'photos' }).field;
  const upload = useMutation({
    mutationFn: uploadPhoto,
    onSuccess: (url) => onChange([...getValues('photos'), url]),
  });
  const without = (photo) => photos.filter((other) => other !== photo);

  async function pick() {
    const { assets } = await launchImageLibraryAsync(PICKER);
    if (assets?.length) upload.mutate(assets[0]);
  }

  return (
    <FormPart title={t('field.photos.label')}>
      {photos.length > 0 && (
        <Row wrap>
          {photos.map((photo, at) => (
            <View key={photo}>
              <Image
                source={photoUrl(photo)}
                accessibilityLabel={t('photo.name', { number: at + 1 })}
                style={styles.photo}
              />
              {at === 0 && <Tag title={t('photo.cover')} style={styles.cover} />}
              <Row gap="xs" style={styles.controls}>
                {at > 0 && (
                  <IconButton
                    floating
                    icon="star-outline"
                    size={18}
                    label={t('photo.makeCover', { number: at + 1 })}
                    onPress={() => onChange([photo, ...without(photo)])}
                  />
                )}
                <IconButton
                  floating
                  icon="trash-outline"
                  size={18}
                  label={t('photo.remove', { number: at + 1 })}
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
          disabled={offline || photos.length >= MOST_PHOTOS}
          onPress={pick}
        />
      </Row>
      <Failure error={upload.error} />
      <Note hint={t('photo.hint', { most: MOST_PHOTOS, megabytes: MOST_PHOTO_MB })} />
    </FormPart>
  );
}

const styles = {
  photo: { width: 156, height: 117, borderRadius: RADIUS.control },
  cover: { position: 'absolute', bottom: SPACE.xs, left: SPACE.xs },
  controls: { position: 'absolute', top: SPACE.xs, right: SPACE.xs },
};
