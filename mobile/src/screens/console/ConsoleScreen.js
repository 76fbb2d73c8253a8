import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionMenu } from '../../components/console/SectionMenu';
import { Screen, Stack } from '../../components/ui';
import { useIsWideScreen } from '../../theme';
import { RecordList } from './RecordList';
import { StaffLog } from './StaffLog';

const SECTIONS = [
  { value: 'providers', icon: 'business-outline' },
  { value: 'offerings', icon: 'calendar-outline' },
  { value: 'wines', icon: 'wine-outline' },
  { value: 'log', icon: 'time-outline' },
];

export function ConsoleScreen({ navigation, route }) {
  const { t } = useTranslation('console');
  const page = useRef(null);
  const { value: section } = SECTIONS.find(({ value }) => value === route.params?.section) ?? SECTIONS[0];
  const scrollToTop = () => page.current.scrollTo({ y: 0, animated: false });

  return (
    <Screen wide title={t('titles.console')} scrollProps={{ ref: page }}>
      <Stack gap="lg" style={useIsWideScreen() && styles.beside}>
        <SectionMenu
          label={t('sections')}
          options={SECTIONS.map((option) => ({ ...option, title: t(`section.${option.value}`) }))}
          value={section}
          onChange={(chosen) => navigation.setParams({ section: chosen })}
        />
        <Stack gap="lg" style={styles.pane}>
          {section === 'log' ? (
            <StaffLog onTurn={scrollToTop} />
          ) : (
            <RecordList key={section} kind={section} onTurn={scrollToTop} />
          )}
        </Stack>
      </Stack>
    </Screen>
  );
}

const styles = {
  beside: { flexDirection: 'row', alignItems: 'flex-start' },
  pane: { flexGrow: 1, flexShrink: 1, minWidth: 0 },
};
