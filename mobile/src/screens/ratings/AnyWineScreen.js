import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isPrivateWineId } from '#core/wine/privateWine.js';
import { MissingRecord } from '../../components/shell/MissingRecord';
import { useCatalog } from '../../data/catalog';
import { useMyRatings, usePrivateWines, useSavedRatings } from '../../data/ratings';
import { useBookings } from '../../data/trip';
import { useUser } from '../../stores/session';
import { WineScreen } from '../wine/WineScreen';
import { UnlistedWineScreen } from './UnlistedWineScreen';

function Unlisted({ catalog, ...props }) {
  const { t } = useTranslation('wine');
  const { id } = props.route.params;
  const saved = useSavedRatings();
  const booked = (useBookings().data ?? []).flatMap(({ wines = [] }) => wines);
  const known = [...usePrivateWines(), ...useMyRatings().map(({ wine }) => wine), ...booked];
  const found = known.find((wine) => wine.id === id);

  // An archived wine is known only through its rating, and its page must outlast that rating's deletion.
  const [held, setHeld] = useState(null);
  if (found && !found.private && !held) setHeld(found);
  const wine = found ?? held;
  if (wine) return <UnlistedWineScreen wine={wine} catalog={catalog} />;
  return isPrivateWineId(id) ? (
    <MissingRecord title={t('titles.wine')} query={saved} />
  ) : (
    <WineScreen {...props} />
  );
}

/** A wine's page, whether it is listed, archived or private. */
export function AnyWineScreen(props) {
  const { id } = props.route.params;
  const catalog = useCatalog();
  const user = useUser();
  if (!user || !catalog || catalog.wineById.has(id)) return <WineScreen {...props} />;
  return <Unlisted key={`${user.id} ${id}`} catalog={catalog} {...props} />;
}
