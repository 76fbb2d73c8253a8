import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { guessWine } from '#core/search/guess.js';
import { RowCard } from '../ui';

/** Opens the form for a private wine, filled in from what was read or typed. */
export function KeepOffer({ catalog, text, isFound }) {
  const { t } = useTranslation('search');
  const navigation = useNavigation();
  const keep = () => navigation.navigate('KeepWine', guessWine(catalog, text, new Date().getFullYear()));
  const wording = isFound ? 'keepOther' : 'keep';
  return (
    <RowCard icon="add" title={t(`${wording}.title`)} caption={t(`${wording}.caption`)} onPress={keep} />
  );
}
