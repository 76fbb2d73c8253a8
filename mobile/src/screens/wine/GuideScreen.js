// "Help me choose": food or occasion, style, familiar or adventurous, then three wines.
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { stylesFor } from '#core/guide/choose.js';
import { Chip, Loaded, Row, Screen, Stack, Text } from '../../components/ui';
import { useCatalogQuery } from '../../data/catalog';
import { GuidePicks } from './GuidePicks';
import { MoodQuestion, PurposeQuestion, StyleQuestion } from './GuideQuestions';

function Guide({ catalog, onTurn }) {
  const { t } = useTranslation('guide');
  const [answers, setAnswers] = useState({});
  const { purpose, style, mood } = answers;
  const styles = purpose ? stylesFor(catalog, purpose) : [];
  // Where only one style goes, there is nothing to ask.
  const questions = purpose && styles.length < 2 ? ['purpose', 'mood'] : ['purpose', 'style', 'mood'];
  const asking = questions.find((question) => answers[question] === undefined);

  const answer = (question, value) => {
    // Another food calls for other styles.
    setAnswers({ ...answers, ...(question === 'purpose' && { style: undefined }), [question]: value });
    onTurn();
  };
  const onAnswer = (value) => answer(asking, value);
  const given = {
    purpose: purpose && t(`purposes.${purpose}.title`),
    style: style === null ? t('anyStyle') : style && t(`style.${style}`),
    mood: mood && t(`moods.${mood}.title`),
  };
  const soleStyle = style ?? (styles.length === 1 && styles[0]);

  return (
    <>
      <Stack gap="xs">
        <Text variant="eyebrow" color="softInk">
          {asking
            ? t('progress', { step: questions.indexOf(asking) + 1, total: questions.length })
            : t('ready')}
        </Text>
        <Text variant="title" level={2} aria-live="polite">
          {asking ? t(`ask.${asking}`) : t('picks', { purpose: t(`purposes.${purpose}.phrase`) })}
        </Text>
        {!asking && soleStyle && <Text color="softInk">{t(`purposes.${purpose}.${soleStyle}`)}</Text>}
        <Row wrap style={NO_ROW_GAP}>
          {questions
            .filter((question) => given[question])
            .map((question) => (
              <Chip
                key={question}
                selected
                role="button"
                icon="close"
                title={given[question]}
                label={t('change', { answer: given[question] })}
                onPress={() => answer(question, undefined)}
              />
            ))}
        </Row>
      </Stack>
      {asking === 'purpose' && <PurposeQuestion onAnswer={onAnswer} />}
      {asking === 'style' && <StyleQuestion purpose={purpose} styles={styles} onAnswer={onAnswer} />}
      {asking === 'mood' && <MoodQuestion onAnswer={onAnswer} />}
      {!asking && <GuidePicks catalog={catalog} answers={answers} onTurn={onTurn} />}
    </>
  );
}

export function GuideScreen() {
  const { t } = useTranslation('guide');
  const page = useRef(null);
  const toTop = () => page.current.scrollTo({ y: 0, animated: false });
  return (
    <Screen modal title={t('wine:titles.guide')} scrollProps={{ ref: page }}>
      <Loaded query={useCatalogQuery()}>{(catalog) => <Guide catalog={catalog} onTurn={toTop} />}</Loaded>
    </Screen>
  );
}

const NO_ROW_GAP = { rowGap: 0 };
