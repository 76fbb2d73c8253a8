import { useTranslation } from 'react-i18next';
import { dial } from '../../components/shell/dial';
import { openLink } from '../../components/shell/openLink';
import { Button, Row, Stack, Text } from '../../components/ui';
import { Figure, FigureStrip } from '../../components/wine/FigureStrip';
import { formatMoney, formatTier, joinFacts } from '../../lib/format';
import { isMapAvailable } from '../../lib/map/available';
import { useSaveToggle } from './useSaveToggle';

function Actions({ winery, onShowOnMap }) {
  const { t } = useTranslation('wine');
  const { saved, ...toggle } = useSaveToggle(winery);
  const style = winery.phone && winery.website ? styles.oneOfFour : styles.action;
  const action = { compact: true, variant: 'secondary', style };
  return (
    <Row wrap>
      <Button
        {...action}
        icon={saved ? 'heart' : 'heart-outline'}
        title={t(saved ? 'winery.saved' : 'save')}
        label={t(saved ? 'winery.unsave' : 'winery.save')}
        {...toggle}
      />
      {isMapAvailable() && (
        <Button
          {...action}
          icon="map-outline"
          title={t('winery.map')}
          label={t('winery.showOnMap')}
          onPress={onShowOnMap}
        />
      )}
      {Boolean(winery.phone) && (
        <Button {...action} icon="call-outline" title={t('winery.call')} onPress={() => dial(winery.phone)} />
      )}
      {Boolean(winery.website) && (
        <Button
          {...action}
          icon="globe-outline"
          title={t('match:website.title')}
          label={t('match:website.open', { name: winery.name })}
          onPress={() => openLink(winery.website)}
        />
      )}
    </Row>
  );
}

/** Where the winery is, its figures, and what can be done with it. A figure that is unknown is left out. */
export function WineryHeading({ winery, wines, offerings, onShowOnMap }) {
  const { t } = useTranslation('wine');
  const place = joinFacts(winery.town, winery.appellation !== winery.town && winery.appellation);
  const minPrice = Math.min(...offerings.map(({ price }) => price));
  const figures = [
    winery.priceTier && {
      value: formatTier(winery.priceTier),
      caption: t(`winery.tier.${winery.priceTier}`),
    },
    offerings.length && {
      value: minPrice ? formatMoney(minPrice) : t('price.free'),
      caption: t('winery.minPrice', { count: offerings.length }),
    },
    wines.length && { value: wines.length, caption: t('winery.wineCount', { count: wines.length }) },
  ].filter(Boolean);
  return (
    <Stack>
      <Stack gap="xs">
        {Boolean(place) && (
          <Text variant="eyebrow" color="softInk">
            {place}
          </Text>
        )}
        <Text variant="title" level={1}>
          {winery.name}
        </Text>
        {Boolean(winery.addressLine) && <Text color="softInk">{winery.addressLine}</Text>}
      </Stack>
      {figures.length > 0 && (
        <FigureStrip>
          {figures.map((figure) => (
            <Figure key={figure.caption} {...figure} />
          ))}
        </FigureStrip>
      )}
      <Actions winery={winery} onShowOnMap={onShowOnMap} />
    </Stack>
  );
}

const styles = { action: { flexGrow: 1, minWidth: 96 }, oneOfFour: { flexGrow: 1, flexBasis: 140 } };
