import { useTranslation } from 'react-i18next';
import { TOWNS } from '#core/valley/towns.js';
import { KIND_ICONS } from '../../components/trip/kindIcons';
import { Button, ChipGroup, Dialog, Text } from '../../components/ui';
import { useCatalog } from '../../data/catalog';
import { CENTER, chooseOrigin, DEVICE, locateDevice, placeOf } from '../../stores/origin';
import { useStops } from '../../data/trip';

/** What an origin is called in "from …". */
export const originName = (t, source) =>
  source === DEVICE || source === CENTER ? t(`map:origin.name.${source}`) : source;

/** Says what the position is for before the system asks for it, and offers a stop of the trip or a town instead. */
export function OriginDialog({ visible, origin, onClose, onChosen }) {
  const { t } = useTranslation('map');
  const catalog = useCatalog();
  const stops = [...useStops().keys()].flatMap((id) => catalog?.providerById.get(id) ?? []);
  const places = [
    ...stops.map(({ id, name, type }) => ({ value: id, title: name, icon: KIND_ICONS[type] })),
    { value: CENTER, title: t('origin.center') },
    ...TOWNS.map(({ name }) => ({ value: name, title: name })),
  ];

  async function locate() {
    onClose();
    const position = await locateDevice();
    onChosen?.(position);
  }

  function choose(choice) {
    onClose();
    chooseOrigin(choice, origin);
    const place = placeOf(choice, catalog);
    onChosen?.(place);
  }

  return (
    <Dialog visible={visible} title={t('origin.title')} onClose={onClose}>
      <Text color="softInk">{t(origin.status === 'denied' ? 'origin.howToAllow' : 'origin.why')}</Text>
      <Button icon="navigate" title={t('origin.useDevice')} onPress={locate} />
      <ChipGroup
        label={t('origin.orPlace')}
        options={places}
        value={origin.source === CENTER ? CENTER : origin.choice}
        onChange={choose}
      />
      <Button variant="secondary" title={t('notNow')} onPress={onClose} />
    </Dialog>
  );
}
