// The parts of the palate page.
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { wineTitle } from '#core/catalog/catalog.js';
import { ATTRIBUTES, WINE_STYLES } from '#core/catalog/vocabulary.js';
import { bestVarietals, hasOwnSliders, profileFor } from '#core/taste/palate.js';
import { findVarietal } from '#core/taste/varietals.js';
import { WineCard } from '../../components/catalog/cards';
import { AnswerRow, LevelRow } from '../../components/taste/AnswerRow';
import { GlassArt } from '../../components/taste/StyleChoice';
import { describePalate } from '../../components/taste/wording';
import { Card, Section } from '../../components/ui';
import { joinWords } from '../../lib/words';
import { AnswerDialog } from './AnswerDialog';

const VARIETALS_SHOWN = 3;

export function Answers({ profile, shown }) {
  const { t } = useTranslation('taste');
  const [editing, setEditing] = useState(null);
  const styles = WINE_STYLES.filter((style) => profile.styles.includes(style));
  return (
    <Section title={t('palate.answers')} subtitle={t('palate.answersNote')}>
      <Card flush>
        {ATTRIBUTES.map((attribute, index) => (
          <LevelRow
            key={attribute}
            first={index === 0}
            attribute={attribute}
            said={profile[attribute]}
            shown={shown[attribute]}
            onPress={() => setEditing(attribute)}
          />
        ))}
        <AnswerRow
          name={t('styles.label')}
          answer={joinWords(styles.map((style) => t(`style.${style}`))) || t('styles.none')}
          onPress={() => setEditing('styles')}
        />
      </Card>
      {editing && <AnswerDialog question={editing} profile={profile} onClose={() => setEditing(null)} />}
    </Section>
  );
}

export function Varietals({ profile, wines }) {
  const { t } = useTranslation('taste');
  const best = useMemo(() => bestVarietals(profile, wines).slice(0, VARIETALS_SHOWN), [profile, wines]);
  if (!best.length) return null;
  const nameOf = ({ varietal, style }) =>
    findVarietal(varietal)?.style === style
      ? varietal
      : t('palate.styledVarietal', { varietal, style: t(`style.${style}`) });
  return (
    <Section title={t('palate.varietals')} subtitle={t('palate.varietalsNote')}>
      {best.map(({ wine, match }) => (
        <WineCard
          key={wine.id}
          wine={wine}
          match={match}
          title={nameOf(wine)}
          caption={t('palate.try', { wine: wineTitle(wine), producer: wine.producer })}
        />
      ))}
    </Section>
  );
}

export function StyleSliders({ profile }) {
  const { t } = useTranslation('taste');
  const navigation = useNavigation();
  return (
    <Section title={t('palate.byStyle')} subtitle={t('palate.byStyleNote')}>
      <Card flush>
        {WINE_STYLES.map((style, index) => {
          const isOwn = hasOwnSliders(profile, style);
          return (
            <AnswerRow
              key={style}
              first={index === 0}
              picture={<GlassArt style={style} height={40} />}
              name={t(`style.${style}`)}
              answer={isOwn ? describePalate(profileFor(profile, style)) : t('palate.asUsual')}
              onPress={() => navigation.navigate('StylePalate', { id: style })}
            />
          );
        })}
      </Card>
    </Section>
  );
}
