import { useTranslation } from 'react-i18next';
import { suits } from '#core/taste/bands.js';
import { Stack, Text } from '../ui';
import { MatchLine } from './MatchLine';
import { poursInWords } from './wording';

/** A tasting's match, with the pours that earn it. A group's badges already name theirs. */
export function TastingMatch({ match }) {
  const { t } = useTranslation('match');
  if (!match) return null;
  const [taster] = match.tasters;
  return (
    <Stack gap="none">
      <MatchLine match={match} />
      {!match.isGroup && match.listed && suits(taster) && (
        <Text variant="caption" color="softInk">
          {t('yourPours', { kinds: poursInWords(taster) })}
        </Text>
      )}
    </Stack>
  );
}
