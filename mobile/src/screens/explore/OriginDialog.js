import { useTranslation } from 'react-i18next';
import { TOWNS } from '#core/valley/towns.js';
import { Button, ChipGroup, Dialog, Text } from '../../components/ui';
import { CENTRE, chooseOrigin, DEVICE, locateDevice } from '../../stores/origin';

/** What an origin is called in "from …". */
export const originName = (t, source) =>
  source === DEVICE || source === CENTRE ? t(`explore:origin.name.${source}`) : source;

/** Says what the position is for before the system asks for it, and offers a town instead. */
export function OriginDialog({ visible, origin, onClose, onChosen }) {
  const { t } = useTranslation('explore');
  const places = [
    { value: CENTRE, title: t('origin.centre') },
    ...TOWNS.map(({ name }) => ({ value: name, title: name })),
  ];

  async function locate() {
    onClose();
    const position = await locateDevice();
    if (position) onChosen?.(position);
  }

  function choose(choice) {
    onClose();
    chooseOrigin(choice);
    const town = TOWNS.find(({ name }) => name === choice);
    if (town) onChosen?.(town);
  }

  return (
    <Dialog visible={visible} title={t('origin.title')} onClose={onClose}>
      <Text color="softInk">{t(origin.status === 'denied' ? 'origin.howToAllow' : 'origin.why')}</Text>
      <Button icon="navigate" title={t('origin.useDevice')} onPress={locate} />
      <ChipGroup label={t('origin.orPlace')} options={places} value={origin.source} onChange={choose} />
      <Button variant="secondary" title={t('notNow')} onPress={onClose} />
    </Dialog>
  );
}
