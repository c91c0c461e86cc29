import { Button, Screen } from '@orbitling/ui';
import { LightningIcon } from 'phosphor-react-native/src/icons/Lightning';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../platform/useAppNavigation';
import { NextStepCard } from '../learn/NextStepCard';
import { HomeHeader } from './components/HomeHeader';
import { RankCard } from './components/RankCard';
import { homeMessages as messages } from './home.messages';

export function HomeScreen(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Screen header={<HomeHeader />}>
      <RankCard />
      <NextStepCard />
      <Button
        variant="secondary"
        icon={LightningIcon}
        label={messages.quickQuiz}
        onPress={() => navigation.navigate('QuizCategories')}
      />
    </Screen>
  );
}
