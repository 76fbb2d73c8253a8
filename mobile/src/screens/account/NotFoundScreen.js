import { Missing } from '../../components/shell/Missing';
import { Screen } from '../../components/ui';

export function NotFoundScreen() {
  return (
    <Screen>
      <Missing />
    </Screen>
  );
}
