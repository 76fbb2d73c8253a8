// "Help me choose": food or occasion, style, familiar or adventurous, then three wines.
import { usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { stylesFor } from '#core/guide/choose.js';
import { Chip, IconButton, Loaded, Row, Screen, Stack, Text } from '../../components/ui';
import { useCatalogQuery } from '../../data/catalog';
import { GuidePicks } from './GuidePicks';
import { MoodQuestion, PurposeQuestion, StyleQuestion } from './GuideQuestions';

/** The answers so far, the question being asked, and the one that Back returns to. */
function useGuide(catalog, onTurn) {
  const [answers, setAnswers] = useState({});
  const styles = answers.purpose ? stylesFor(catalog, answers.purpose) : [];
  // Where only one style goes, there is nothing to ask.
  const questions = answers.purpose && styles.length < 2 ? ['purpose', 'mood'] : ['purpose', 'style', 'mood'];
  const asking = questions.find((question) => answers[question] === undefined);
  const previous = asking ? questions[questions.indexOf(asking) - 1] : questions.at(-1);

  const answer = (question, value) => {
    // Another food calls for other styles.
    setAnswers({ ...answers, ...(question === 'purpose' && { style: undefined }), [question]: value });
    onTurn();
  };
  return { answers, styles, questions, asking, previous, answer };
}

function Guide({ catalog, guide: { answers, styles, questions, asking, answer }, onTurn }) {
  const { t } = useTranslation('guide');
  const { purpose, style, mood } = answers;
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

export function GuideScreen({ navigation }) {
  const { t } = useTranslation('guide');
  const query = useCatalogQuery();
  const page = useRef(null);
  const toTop = () => page.current.scrollTo({ y: 0, animated: false });
  const guide = useGuide(query.data, toTop);
  const canStepBack = Boolean(guide.previous);

  // The header's Back, Android's and the browser's each take back one answer.
  usePreventRemove(canStepBack, ({ data: { action } }) =>
    action.type === 'GO_BACK' ? guide.answer(guide.previous, undefined) : navigation.dispatch(action),
  );

  return (
    <Screen
      modal={!canStepBack}
      title={t('wine:titles.guide')}
      actions={canStepBack && <IconButton icon="close" label={t('close')} onPress={() => navigation.pop()} />}
      scrollProps={{ ref: page }}
    >
      <Loaded query={query}>{(catalog) => <Guide catalog={catalog} guide={guide} onTurn={toTop} />}</Loaded>
    </Screen>
  );
}

const NO_ROW_GAP = { rowGap: 0 };
